/** Folds letter case and diacritics, for comparisons: "Hämoglobin" becomes "hamoglobin". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}
