/** Digits with separators, a range or a date, with a sign, a comparator, a flag or a unit attached. */
export const NUMBER_PATTERN =
  /^[([*+<>=-]*(?!0\d\d)\d+(?:[.,:/-]\d+)*(?:[-)\]*+%HL]|[a-z]*\/[a-z/\d]+|[fp][lLg])*[.,:;]?$/;

export const DATE_PATTERN =
  /^\(?(?:[0-3]?\d([./-])[0-3]?\d\1(?:19|20)?\d\d|20\d\d-[01]\d-[0-3]\d)[),.]*$/;

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Equal for two readings that differ at most in comma against point, or in letters. */
export function getNumberKey(text: string): string {
  return (text.match(/[<>]|^-|(?<!\p{L}{2})\d+(?:[.,:/-]\d+)*/gu) ?? [])
    .join(' ')
    .replaceAll(',', '.');
}

export function countGlyphs(text: string): number {
  return text.replace(/[.,:;=*-]/g, '').length;
}

/** Returns, for each separator between digits, the number of glyphs before it. */
export function listSeparatorIndexes(text: string): number[] {
  return [...text.matchAll(/(?<=\d)[.,:](?=\d)/g)].map(({ index }) =>
    countGlyphs(text.slice(0, index)),
  );
}
