import { formatQuantity, type Language } from '@venula/domain';
import { isObject } from '../json/jsonFields.ts';
import { ImportFileError } from '../ImportFileError.ts';
import { assertResultCount } from '../limits.ts';
import type { ImportRow, ParsedImport, RowDetails } from '../parsedImport.ts';
import { joinCells } from '../records/sourceRecord.ts';
import {
  accountExportSchema,
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  type AccountBackup,
  type ResultOrigin,
} from './backupSchema.ts';
import { getResultName } from './resultNames.ts';

export function isAccountExport(json: unknown): json is Record<string, unknown> {
  return isObject(json) && json.format === EXPORT_FORMAT;
}

function listOrigins({ draws, customValues }: AccountBackup): ResultOrigin[] {
  const customValuesById = new Map(customValues.map((value) => [value.id, value]));
  return draws.flatMap((draw) =>
    draw.results.map((result) => {
      if (result.customLabValueId === null) return { draw, result, customValue: null };
      const customValue = customValuesById.get(result.customLabValueId);
      if (customValue === undefined) {
        throw new ImportFileError('corrupt_file', 'A customLabValueId is not in customValues');
      }
      return { draw, result, customValue };
    }),
  );
}

function createRow({ draw, result, customValue }: ResultOrigin, language: Language): ImportRow {
  const { comparator, value, unit } = result;
  const rawName = getResultName(result, customValue, language);
  return { drawDate: draw.date, rawName, comparator, value, unit };
}

function createDetails(origin: ResultOrigin, language: Language): RowDetails {
  const { result, customValue } = origin;
  const name = getResultName(result, customValue, language);
  return {
    rawText: result.rawText ?? joinCells([name, formatQuantity(result, language), result.unit]),
    printedRange: result.printedRange,
    hints: {},
    isDateUncertain: false,
    origin,
  };
}

/** Reads Venula's JSON export. A damaged one is refused whole, because a restore must be exact. */
export function readAccountExport(json: Record<string, unknown>): ParsedImport {
  const { formatVersion } = json;
  if (typeof formatVersion === 'number' && formatVersion > EXPORT_FORMAT_VERSION) {
    const message = `formatVersion must be at most ${EXPORT_FORMAT_VERSION}, received ${formatVersion}. Update the app`;
    throw new ImportFileError('newer_export_version', message);
  }
  const { data, error } = accountExportSchema.safeParse(json);
  if (data === undefined) {
    const path = error.issues[0]?.path.join('.');
    throw new ImportFileError('corrupt_file', `The export is invalid at ${path}`);
  }

  const { draws, customValues, overrides, contextEntries, profile } = data;
  const backup = { draws, customValues, overrides, contextEntries };
  const origins = listOrigins(backup);
  assertResultCount(origins.length);
  return {
    format: 'venula_json',
    rows: origins.map((origin) => createRow(origin, profile.language)),
    details: origins.map((origin) => createDetails(origin, profile.language)),
    omittedLines: [],
    backup,
  };
}
