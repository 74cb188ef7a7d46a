import type { TextToken } from '../textToken.ts';
import { isCellBoundary } from './ocrToken.ts';
import { repairDateTokens } from './repairDateTokens.ts';
import { repairNameTokens } from './repairNameTokens.ts';
import { repairUnitTokens } from './repairUnitTokens.ts';

const MIN_FLAG_CONFIDENCE = 0.5;

/** The brackets of a gauge that is drawn in characters read as "L" or "H". */
function isFalseFlag({ text, secondReading = text, confidence = 1 }: TextToken): boolean {
  return /^[HL]$/.test(text) && secondReading !== text && confidence < MIN_FLAG_CONFIDENCE;
}

/** In "1 5.92" the "1" is an arrow or a piece of the number, so both become readings of one token. */
function absorbStrayOne(token: TextToken, index: number, tokens: TextToken[]): TextToken[] {
  const isStrayOne = (oneIndex: number): boolean => {
    const [before, one, number] = [tokens[oneIndex - 1], tokens[oneIndex], tokens[oneIndex + 1]];
    const precedesDecimal =
      /^\d{1,2}[.,]\d+$/.test(number?.text ?? '') && !isCellBoundary(one, number);
    return one?.text === '1' && precedesDecimal && isCellBoundary(before, one);
  };
  if (isStrayOne(index)) return [];
  return [isStrayOne(index - 1) ? { ...token, secondReading: `1${token.text}` } : token];
}

/** Repairs the dates, names and units of one line of OCR tokens. The tokens of a text layer stay as they are. */
export function repairTokens(lineTokens: TextToken[]): TextToken[] {
  if (lineTokens.every((token) => token.confidence === undefined)) return lineTokens;
  const tokens = lineTokens.filter((token) => !isFalseFlag(token)).flatMap(absorbStrayOne);
  return repairUnitTokens(repairNameTokens(repairDateTokens(tokens)));
}
