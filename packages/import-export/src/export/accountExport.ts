import { getLocalDate, type AccountSnapshot } from '@venula/domain';
import { EXPORT_FORMAT, EXPORT_FORMAT_VERSION } from './backupSchema.ts';
import type { ExportFile } from './exportFile.ts';

function omitRevision<Item extends { revisionId: string }>({
  revisionId,
  ...fields
}: Item): Omit<Item, 'revisionId'> {
  return fields;
}

/** Creates a JSON file of the whole account. It is not indented, so that a large one stays importable. */
export function createAccountExport(snapshot: AccountSnapshot, now: Date): ExportFile {
  const accountExport = {
    format: EXPORT_FORMAT,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    profile: snapshot.profile,
    draws: snapshot.draws.map(omitRevision),
    customValues: snapshot.customValues.map(omitRevision),
    overrides: snapshot.overrides.map(omitRevision),
    contextEntries: snapshot.contextEntries.map(omitRevision),
    summaries: snapshot.summaries,
  };
  return {
    fileName: `venula-export-${getLocalDate(now)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(accountExport),
  };
}
