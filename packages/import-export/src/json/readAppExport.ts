import { ImportFileError } from '../ImportFileError.ts';
import type { RecordSource } from '../records/sourceRecord.ts';
import { readFhir } from './fhir.ts';
import { readHealthLog } from './healthLog.ts';
import { isObject } from './jsonFields.ts';
import { readMediKeep } from './mediKeep.ts';

function isFhirResource(json: unknown): boolean {
  return isObject(json) && 'resourceType' in json;
}

/** Selects the reader of a JSON export by its top-level keys. */
export function readAppExport(json: unknown): RecordSource {
  if (isFhirResource(json)) return readFhir([json]);
  if (Array.isArray(json) && json.some(isFhirResource)) return readFhir(json);
  if (isObject(json) && 'export_metadata' in json && Array.isArray(json.lab_results)) {
    return readMediKeep(json.lab_results);
  }
  if (isObject(json) && 'schemaVersion' in json && Array.isArray(json.labResults)) {
    const timeZone = isObject(json.accountSettings) ? json.accountSettings.timezone : null;
    return readHealthLog(json.labResults, typeof timeZone === 'string' ? timeZone : null);
  }
  throw new ImportFileError('unknown_layout', 'The JSON file is in no supported export format');
}
