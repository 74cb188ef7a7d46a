import {
  formatTypedNumber,
  getLocalDate,
  type AccountSnapshot,
  type Draw,
  type Language,
  type Result,
} from '@venula/domain';
import Papa from 'papaparse';
import { CSV_DIALECTS } from './csvDialects.ts';
import type { ExportFile } from './exportFile.ts';
import { escapeFormula } from './formulaEscape.ts';
import { getResultName } from './resultNames.ts';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function formatBound(bound: number | null | undefined, language: Language): string {
  return typeof bound === 'number' ? formatTypedNumber(bound, language) : '';
}

/** Numbers are not escaped: "-2,5" cannot be a formula, and has to stay a number. */
function createRow(draw: Draw, result: Result, name: string, language: Language): string[] {
  return [
    draw.date,
    escapeFormula(name),
    (result.comparator ?? '') + formatTypedNumber(result.value, language),
    escapeFormula(result.unit),
    formatBound(result.printedRange?.low, language),
    formatBound(result.printedRange?.high, language),
    escapeFormula(result.printedRange?.unit ?? ''),
    escapeFormula(draw.reason),
    CSV_DIALECTS[language].fastingLabels[draw.fasting],
    escapeFormula(result.labValueId ?? ''),
  ];
}

/** Creates a CSV file with one result per row, oldest first. */
export function createResultsCsv(
  { draws, customValues }: Pick<AccountSnapshot, 'draws' | 'customValues'>,
  language: Language,
  now: Date,
): ExportFile {
  const { delimiter, titles, fileNamePrefix } = CSV_DIALECTS[language];
  const customValuesById = new Map(customValues.map((value) => [value.id, value]));
  const sortedDraws = [...draws].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
  const rows = sortedDraws.flatMap((draw) =>
    draw.results.map((result) => {
      const customValue = customValuesById.get(result.customLabValueId ?? '') ?? null;
      return createRow(draw, result, getResultName(result, customValue, language), language);
    }),
  );
  return {
    fileName: `${fileNamePrefix}-${getLocalDate(now)}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${Papa.unparse([titles, ...rows], { delimiter })}\r\n`,
  };
}
