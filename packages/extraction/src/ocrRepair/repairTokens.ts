import type { TextToken } from '../textToken.ts';
import { repairNameTokens } from './repairNameTokens.ts';
import { repairUnitTokens } from './repairUnitTokens.ts';

/** Repairs the names and units of one line of OCR tokens. The tokens of a text layer stay as they are. */
export function repairTokens(lineTokens: TextToken[]): TextToken[] {
  if (lineTokens.every((token) => token.confidence === undefined)) return lineTokens;
  return repairUnitTokens(repairNameTokens(lineTokens));
}
