import { getHeight } from '../layout/geometry.ts';
import type { TextToken } from '../textToken.ts';

/** In font sizes. The space of a monospaced font is 0.6 wide. */
const MIN_CELL_GAP = 0.8;

export function listReadings({ text, secondReading }: TextToken): string[] {
  return secondReading === undefined || secondReading === text ? [text] : [text, secondReading];
}

/** Whether a gap wider than a space, or an end of the line, lies between the two tokens. */
export function isCellBoundary(
  before: TextToken | undefined,
  after: TextToken | undefined,
): boolean {
  if (before === undefined || after === undefined) return true;
  return after.left - before.right > MIN_CELL_GAP * getHeight(after);
}

/** Whether the token is a number or a range, with at most a flag attached. */
export function isNumberToken(token: TextToken | undefined): boolean {
  return token !== undefined && /^[^\p{L}/]*\d[^\p{L}/]*[HL]?$/u.test(token.text);
}

export function joinTokens(first: TextToken, second: TextToken): TextToken {
  return {
    ...first,
    right: second.right,
    text: first.text + second.text,
    secondReading: (first.secondReading ?? first.text) + (second.secondReading ?? second.text),
  };
}
