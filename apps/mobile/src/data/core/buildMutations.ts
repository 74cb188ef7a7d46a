import {
  contextEntryCreationSchema,
  customLabValueCreationSchema,
  drawCreationSchema,
  profileChangesSchema,
  rangeOverrideCreationSchema,
  type ContextContent,
  type ContextEntry,
  type CustomLabValue,
  type Draw,
  type ProfileChanges,
  type Range,
  type RangeOverride,
} from '@venula/domain';
import { v4 as createUuid } from 'uuid';
import type { PendingMutation, ResourceRecord } from './edits.ts';

// Each builder parses its content with the API's schema, so the queue holds no malformed request.
// `original` is the record that the editor started from, or null for a new one. Passing a record
// that was read later would hide a conflict.

export type DrawContent = Omit<Draw, 'id' | 'revisionId' | 'createdAt'>;
export type CustomValueContent = Omit<CustomLabValue, 'id' | 'revisionId'>;
export type OverrideContent = Range & { labValueId: string };
/** Consent is granted only by a direct request. */
export type QueuedProfileChanges = ProfileChanges & { aiConsent?: false };

export type RecordMutation<Record> = PendingMutation & { edit: { record: Record } };

const COLLECTION_PATHS = {
  draw: '/draws',
  contextEntry: '/context',
  customValue: '/custom-values',
  override: '/overrides',
};

function getRecordPath({ resource, record }: ResourceRecord): string {
  const id = resource === 'override' ? record.labValueId : record.id;
  return `${COLLECTION_PATHS[resource]}/${id}`;
}

function buildSave<Saved extends ResourceRecord>(
  saved: Saved,
  body: object,
  original: { revisionId: string } | null,
): RecordMutation<Saved['record']> {
  const id = saved.record.revisionId;
  if (original === null) {
    const path = COLLECTION_PATHS[saved.resource];
    return { id, method: 'POST', path, body, edit: { ...saved, action: 'create' } };
  }
  return {
    id,
    method: 'PUT',
    path: getRecordPath(saved),
    body: { ...body, baseRevisionId: original.revisionId },
    edit: { ...saved, action: 'update' },
  };
}

function createIdentity(original: { id: string } | null): { id: string; revisionId: string } {
  return { id: original?.id ?? createUuid(), revisionId: createUuid() };
}

export function buildDrawSave(content: DrawContent, original: Draw | null): RecordMutation<Draw> {
  const body = drawCreationSchema.parse({ ...content, ...createIdentity(original) });
  const record = { ...body, createdAt: original?.createdAt ?? new Date().toISOString() };
  return buildSave({ resource: 'draw', record }, body, original);
}

export function buildContextEntrySave(
  content: ContextContent,
  original: ContextEntry | null,
): RecordMutation<ContextEntry> {
  const record = contextEntryCreationSchema.parse({ ...content, ...createIdentity(original) });
  return buildSave({ resource: 'contextEntry', record }, record, original);
}

export function buildCustomValueSave(
  content: CustomValueContent,
  original: CustomLabValue | null,
): RecordMutation<CustomLabValue> {
  const record = customLabValueCreationSchema.parse({ ...content, ...createIdentity(original) });
  return buildSave({ resource: 'customValue', record }, record, original);
}

export function buildOverrideSave(
  content: OverrideContent,
  original: RangeOverride | null,
): RecordMutation<RangeOverride> {
  const body = rangeOverrideCreationSchema.parse({ ...content, revisionId: createUuid() });
  const record = { ...body, updatedAt: new Date().toISOString() };
  return buildSave({ resource: 'override', record }, body, original);
}

export function buildDeletion(deleted: ResourceRecord): PendingMutation {
  const id = createUuid();
  return {
    id,
    method: 'DELETE',
    path: getRecordPath(deleted),
    body: { revisionId: id, baseRevisionId: deleted.record.revisionId },
    edit: { ...deleted, action: 'delete' },
  };
}

export function buildProfileUpdate(requestedChanges: QueuedProfileChanges): PendingMutation {
  const id = createUuid();
  const definedEntries = Object.entries(requestedChanges).filter(
    ([, value]) => value !== undefined,
  );
  const changes = profileChangesSchema.parse(Object.fromEntries(definedEntries));
  return {
    id,
    method: 'PUT',
    path: '/profile',
    body: { ...changes, revisionId: id },
    edit: { resource: 'profile', action: 'update', changes, editedAt: new Date().toISOString() },
  };
}
