import type { Reading } from '../candidates/reading.ts';
import { isOcrCell } from '../cells/cell.ts';
import { resolveUnit, type Reinterpret } from './resolveUnit.ts';

/** Repairs what OCR misread in a result, from what is known of its lab value. */
export function repairReading(reading: Reading | null, reinterpret: Reinterpret): Reading | null {
  if (reading === null || !isOcrCell(reading.result.valueCell)) return reading;
  return resolveUnit(reading, reinterpret);
}
