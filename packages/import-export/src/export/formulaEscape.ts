/**
 * A spreadsheet program that assumes another delimiter starts a new cell inside a field, so a
 * formula character is escaped after every possible delimiter as well as at the start.
 */
const FORMULA_START = /(^|[,;\t\r\n])(?=[ "]*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_START = /(^|[,;\t\r\n])'(?=[ "]*[=+\-@＝＋－＠])/g;

/** Puts an apostrophe before each part of `text` that a spreadsheet program could evaluate. */
export function escapeFormula(text: string): string {
  return text.trim().replace(FORMULA_START, "$1'");
}

export function unescapeFormula(text: string): string {
  return text.includes("'") ? text.replace(ESCAPED_FORMULA_START, '$1') : text;
}
