import { deriveRevisionId, type AccountSnapshot, type Draw } from '@venula/domain';
import type { PendingMutation, ProfileEdit, ResourceRecord } from './edits.ts';

function upsertByKey<Item>(items: Item[], item: Item, key: keyof Item): Item[] {
  const index = items.findIndex((other) => other[key] === item[key]);
  if (index === -1) return [...items, item];
  return items.map((other, otherIndex) => (otherIndex === index ? item : other));
}

function removeByKey<Item>(items: Item[], item: Item, key: keyof Item): Item[] {
  return items.filter((other) => other[key] !== item[key]);
}

export function storeRecord(
  snapshot: AccountSnapshot,
  { resource, record }: ResourceRecord,
): AccountSnapshot {
  switch (resource) {
    case 'draw':
      return { ...snapshot, draws: upsertByKey(snapshot.draws, record, 'id') };
    case 'contextEntry':
      return { ...snapshot, contextEntries: upsertByKey(snapshot.contextEntries, record, 'id') };
    case 'customValue':
      return { ...snapshot, customValues: upsertByKey(snapshot.customValues, record, 'id') };
    case 'override':
      return { ...snapshot, overrides: upsertByKey(snapshot.overrides, record, 'labValueId') };
  }
}

function removeCustomResults(draw: Draw, customValueId: string, deletionId: string): Draw {
  const results = draw.results.filter((result) => result.customLabValueId !== customValueId);
  if (results.length === draw.results.length) return draw;
  return { ...draw, results, revisionId: deriveRevisionId(draw.revisionId, deletionId) };
}

/** Removes the record and what the server deletes with it in the revision `deletionId`. */
export function removeRecord(
  snapshot: AccountSnapshot,
  { resource, record }: ResourceRecord,
  deletionId: string,
): AccountSnapshot {
  switch (resource) {
    case 'draw':
      return {
        ...snapshot,
        draws: removeByKey(snapshot.draws, record, 'id'),
        summaries: snapshot.summaries.filter((summary) => summary.drawId !== record.id),
      };
    case 'contextEntry':
      return { ...snapshot, contextEntries: removeByKey(snapshot.contextEntries, record, 'id') };
    case 'customValue': {
      const pinnedLabValueIds = snapshot.profile.pinnedLabValueIds.filter((id) => id !== record.id);
      return {
        ...snapshot,
        profile: { ...snapshot.profile, pinnedLabValueIds },
        customValues: removeByKey(snapshot.customValues, record, 'id'),
        draws: snapshot.draws.map((draw) => removeCustomResults(draw, record.id, deletionId)),
      };
    }
    case 'override':
      return { ...snapshot, overrides: removeByKey(snapshot.overrides, record, 'labValueId') };
  }
}

function applyProfileEdit(
  snapshot: AccountSnapshot,
  { changes, editedAt }: ProfileEdit,
): AccountSnapshot {
  const aiConsentAt = changes.aiConsent === undefined ? snapshot.profile.aiConsentAt : editedAt;
  return { ...snapshot, profile: { ...snapshot.profile, ...changes, aiConsentAt } };
}

/** Returns the snapshot that the server will have once it has applied the mutation. */
export function applyMutation(
  snapshot: AccountSnapshot,
  { id, edit }: PendingMutation,
): AccountSnapshot {
  if (edit.resource === 'profile') return applyProfileEdit(snapshot, edit);
  return edit.action === 'delete' ? removeRecord(snapshot, edit, id) : storeRecord(snapshot, edit);
}
