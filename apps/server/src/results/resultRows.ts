import type { Result } from '@venula/domain';
import type { ResultTable } from '../database/tables.ts';

type ResultColumns = Omit<ResultTable, 'userId' | 'drawId' | 'sortIndex'>;

export const RESULT_COLUMNS = [
  'id',
  'drawId',
  'labValueId',
  'customLabValueId',
  'value',
  'unit',
  'comparator',
  'rawText',
  'printedLow',
  'printedHigh',
  'printedUnit',
  'originalValue',
  'originalUnit',
] as const;

export function convertRowToResult(row: ResultColumns): Result {
  const { printedLow: low, printedHigh: high, printedUnit: unit } = row;
  return {
    id: row.id,
    labValueId: row.labValueId,
    customLabValueId: row.customLabValueId,
    value: row.value,
    unit: row.unit,
    comparator: row.comparator,
    rawText: row.rawText,
    printedRange: unit === null ? null : { low, high, unit },
    originalValue: row.originalValue,
    originalUnit: row.originalUnit,
  };
}

export function convertResultToRow({ printedRange, ...fields }: Result): ResultColumns {
  return {
    ...fields,
    printedLow: printedRange?.low ?? null,
    printedHigh: printedRange?.high ?? null,
    printedUnit: printedRange?.unit ?? null,
  };
}
