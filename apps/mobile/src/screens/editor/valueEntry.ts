import {
  editResult,
  formatTypedQuantity,
  getMeasuredId,
  type Language,
  type Result,
} from '@venula/domain';
import { v4 as createId } from 'uuid';
import { quantityTextSchema } from '../../design-system';

/** One row of the editor. */
export interface ValueEntry {
  /** The number as typed, with its comparator: "<0,5". */
  text: string;
  unit: string;
  /** The result that the row was filled from. It supplies every field that the row does not edit. */
  baseline: Result;
  /** The text that `baseline` was shown as. It is blank for a row that the user added. */
  baselineText: string;
}

export function createEntry(result: Result, language: Language): ValueEntry {
  const text = formatTypedQuantity(result, language);
  return { text, unit: result.unit, baseline: result, baselineText: text };
}

export function createBlankEntry(
  { labValueId, customLabValueId }: Pick<Result, 'labValueId' | 'customLabValueId'>,
  unit: string,
): ValueEntry {
  const baseline = {
    id: createId(),
    labValueId,
    customLabValueId,
    value: 0,
    unit,
    comparator: null,
    rawText: null,
    printedRange: null,
    originalValue: null,
    originalUnit: null,
  };
  return { text: '', unit, baseline, baselineText: '' };
}

export function getEntryLabValueId(entry: ValueEntry): string {
  return getMeasuredId(entry.baseline);
}

/** Returns a blank entry for each lab value of `results` that `entries` lack, in the laboratory's unit. */
export function createRepeatedEntries(results: Result[], entries: ValueEntry[]): ValueEntry[] {
  const listedIds = new Set(entries.map(getEntryLabValueId));
  const repeatedEntries: ValueEntry[] = [];
  for (const result of results) {
    if (listedIds.has(getMeasuredId(result))) continue;
    listedIds.add(getMeasuredId(result));
    repeatedEntries.push(createBlankEntry(result, result.originalUnit ?? result.unit));
  }
  return repeatedEntries;
}

export function isEntryUntouched({ text, unit, baseline, baselineText }: ValueEntry): boolean {
  return text === baselineText && unit === baseline.unit;
}

/** Returns the result that `entry` stands for, or null while its text is blank or no number. */
export function readEntry(entry: ValueEntry): Result | null {
  const { text, unit, baseline } = entry;
  const quantity = quantityTextSchema.safeParse(text).data;
  if (!quantity) return null;
  return isEntryUntouched(entry) ? baseline : editResult(baseline, { ...quantity, unit });
}
