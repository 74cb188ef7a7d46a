/** Sources of the regular expressions for numbers and ranges, shared by scanning and parsing. */

/** Digits grouped by spaces are one number only before a count unit, when round, or alone in a cell. */
const SPACED_DIGITS = [
  String.raw`[1-9]\d{0,2}(?: \d{3})+(?=\s(?:\/|x ?)(?:mm|[µu]l))`,
  String.raw`[1-9]\d{0,2}(?: \d{3})* 000(?![\d.,])|\d 500(?![\d.,])`,
  String.raw`(?<=^|\t)[1-9] \d{3}(?=\t|$)`,
].join('|');
export const DIGITS = String.raw`(?:${SPACED_DIGITS}|\d+(?:[.,'’]\d+)*|[.,]\d+)`;
export const SIGNED_NUMBER = String.raw`[-+]?${DIGITS}`;

const OR_EQUAL = '(?: ?(?:o|or|oder) (?:igual|equal|gleich|=)| ?/ ?=| ?=)';
export const BELOW = String.raw`(?:<${OR_EQUAL}?|=<|≤|(?:menor|menos|inferior|inf\.?|less|kleiner|unter|below|under)${OR_EQUAL}?(?: (?:de|a|que|than|to|als))?)`;
export const ABOVE = String.raw`(?:>${OR_EQUAL}?|=>|≥|(?:mayor|m[aá]s|superior|sup\.?|greater|more|gr(?:ö|oe)(?:ß|ss)er|[üu]e?ber|above|over)${OR_EQUAL}?(?: (?:de|a|que|than|to|als))?)`;

/** Words that introduce a reference limit and never a result. */
export const UP_TO = String.raw`(?:bis(?: zu)?|hasta|up ?to|m[aá]x(?:\.|imo|imal)?):?`;
export const AT_LEAST = String.raw`(?:ab|desde|a partir de|mind(?:\.|estens)|at least)`;

export const RANGE_START = '(?:(?:de|von|entre|from) )?';
export const RANGE_CONNECTOR = String.raw`(?: ?%)?(?: ?(?:--?|~|\.\.\.?|…|÷) ?| (?:bis|a|to|hasta|y) )`;

/** Returns the digit groups of `text`: "3,5 - 5,1" gives "3,5" and "5,1". */
export function listNumberTexts(text: string): string[] {
  return text.match(new RegExp(DIGITS, 'gu')) ?? [];
}
