import { foldText } from '@venula/domain';

/** Applied in order to a folded name, so that each phrase has one spelling before it is split. */
const REWRITES: [RegExp, string][] = [
  // "n." is short for "nach", while the N of "Harnstoff-N" is nitrogen.
  [/\bn\. ?(?=[a-z])|\bi\. ?(?=[a-z]{4})|\bno\.? (?=de )/g, ''],
  [/^h\. ?(?=[a-z]{5})/, 'hormona '],
  // Colombia's official test names: "Glucosa en suero u otro fluido diferente a orina".
  [/\bu otros? fluidos?(?: diferentes? a orina)?/, ''],
  [/\b(?:unido|ligado) a\b|\/ ?100 (?:leuko|wbc)\w*/g, ''],
  [/^se (?=[a-z]{3})/, ''],
  // The temperature of an enzyme assay, its generation, and the body surface of a filtration rate.
  [/\b(?:25|30|37) ?(?:°|o(?= ?c)) ?c?/g, ''],
  [/\b[2-5](?:rd|th|[rtd]?a)?\.? ?(?=gen)/g, ''],
  [/(?:\/|\bper|\bpro)? ?1[,.]73 ?(?:square met\w+|m[*^]?2?|qm)? ?(?:kof?\b|sc\b)?/g, ''],
  [/(?<=\d.*)\(?(?:post[- ]?(?:carga|load)|nach belastung|\b75 ?g\b)\)?/g, ''],
  [/(?<=\b(?:v?l|h)dl)-?c\b/g, ' cholesterol'],
  [/(?<=\bapo[a-z]* ?a)-?i\b/g, '1'],
  [/\b1[,.]25\b/, 'dihydroxy 25'],
  // The 2 of "Vitamin D 2" is not that of calcitriol's "(OH)2".
  [/\bd[ -]2\b/, 'd2'],
  [/(?<=\d)(?=(?:h|hrs?|min|std)\b)|(?<=\b1)\.a\b/g, ' '],
  [/\bred (?:blood )?cells?\b|globulos rojos|rote blutkorperchen/g, 'erythrocytes'],
  [/\bwhite (?:blood )?cells?\b|globulos blancos|weisse blutkorperchen/g, 'leukocytes'],
  // Compounds: "Gesamteiweiß", "Thrombozytenzahl", "antitiroglobulina".
  [/\b(gesamt|serum|nuchtern|anti(?!gen|korper|cuerpo|bod))(?=[a-z]{5})/g, '$1 '],
  [/(?<=[a-z]{5})(wert|zahl|spiegel|konzentration|aktivitat|antikorper|quotient)\b/g, ' $1'],
];

export function normalizeName(name: string): string {
  const foldedName = foldText(name.replace(/\bN[º°]/gi, ''));
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldedName,
  );
}
