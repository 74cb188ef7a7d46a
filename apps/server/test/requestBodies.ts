import { randomUUID } from 'node:crypto';

/** The body of a PUT that changes the stored `record`. */
export function buildUpdate(record, changes = {}) {
  return { ...record, ...buildDeletion(record), ...changes };
}

export function buildDeletion(record) {
  return { revisionId: randomUUID(), baseRevisionId: record.revisionId };
}

export function buildUpload(...contents) {
  const form = new FormData();
  for (const content of contents) form.append('files', new Blob([content]), 'report');
  return form;
}
