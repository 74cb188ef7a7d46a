import type { TextToken } from '../textToken.ts';
import { repairDateTokens } from './repairDateTokens.ts';
import { repairNameTokens } from './repairNameTokens.ts';
import { repairUnitTokens } from './repairUnitTokens.ts';

const MIN_FLAG_CONFIDENCE = 0.5;

/** The brackets of a gauge that is drawn in characters read as "L" or "H". */
function isFalseFlag({ text, secondReading = text, confidence = 1 }: TextToken): boolean {
  return /^[HL]$/.test(text) && secondReading !== text && confidence < MIN_FLAG_CONFIDENCE;
}

/** Repairs the dates, names and units of one line of OCR tokens. The tokens of a text layer stay as they are. */
export function repairTokens(lineTokens: TextToken[]): TextToken[] {
  if (lineTokens.every((token) => token.confidence === undefined)) return lineTokens;
  const tokens = lineTokens.filter((token) => !isFalseFlag(token));
  return repairUnitTokens(repairNameTokens(repairDateTokens(tokens)));
}
