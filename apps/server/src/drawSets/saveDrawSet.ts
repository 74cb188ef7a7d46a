import { randomUUID } from 'node:crypto';
import type { AppendedResult, DrawSet, ValidationCode } from '@venula/domain';
import { insertContextEntries, listContextEntries } from '../context/contextQueries.ts';
import { listCustomValues } from '../customValues/customValueQueries.ts';
import { insertCustomValues } from '../customValues/customValueWrites.ts';
import { listDraws } from '../draws/drawQueries.ts';
import { insertDraws } from '../draws/drawWrites.ts';
import { ApiError } from '../http/apiError.ts';
import { insertOverrides } from '../overrides/overrideQueries.ts';
import { appendResults } from '../results/resultWrites.ts';
import type { LockedAccount } from '../revisions/accountTransaction.ts';
import { recordRevisions } from '../revisions/appliedRevisions.ts';
import { createConflictError, type RevisedRecord } from '../revisions/writeRevision.ts';

type IdentifiedRecord = RevisedRecord & { id: string };

/** Drops what an earlier request has applied. An appended result's id serves as its revision id. */
async function dropReplayedRecords(account: LockedAccount, drawSet: DrawSet): Promise<DrawSet> {
  const { customValues, draws, overrides, contextEntries, appendedResults } = drawSet;
  const records = [...customValues, ...draws, ...overrides, ...contextEntries];
  const isNewRevision = await recordRevisions(account, [
    ...records.map(({ revisionId }) => revisionId),
    ...appendedResults.map(({ id }) => id),
  ]);
  const isNewRecord = (record: RevisedRecord) => isNewRevision(record.revisionId);
  return {
    customValues: customValues.filter(isNewRecord),
    draws: draws.filter(isNewRecord),
    overrides: overrides.filter(isNewRecord),
    contextEntries: contextEntries.filter(isNewRecord),
    appendedResults: appendedResults.filter(({ id }) => isNewRevision(id)),
  };
}

function assertUnusedIds(
  field: keyof DrawSet,
  newRecords: IdentifiedRecord[],
  storedRecords: IdentifiedRecord[],
): void {
  const newIds = new Set(newRecords.map(({ id }) => id));
  if (newIds.size < newRecords.length) {
    throw new ApiError('invalid_input', `${field}: ${'duplicate_id' satisfies ValidationCode}`);
  }
  const serverCopy = storedRecords.find(({ id }) => newIds.has(id));
  if (serverCopy) throw createConflictError(serverCopy);
}

export async function saveDrawSet(account: LockedAccount, drawSet: DrawSet): Promise<void> {
  const { customValues, draws, overrides, contextEntries, appendedResults } =
    await dropReplayedRecords(account, drawSet);

  const storedDraws = await listDraws(account);
  assertUnusedIds('draws', draws, storedDraws);
  assertUnusedIds('customValues', customValues, await listCustomValues(account));
  assertUnusedIds('contextEntries', contextEntries, await listContextEntries(account));

  const storedResultIds = new Set(
    storedDraws.flatMap(({ results }) => results.map(({ id }) => id)),
  );
  const isUnstored = (result: AppendedResult) => !storedResultIds.has(result.id);

  await insertCustomValues(account, customValues);
  await insertDraws(account, draws);
  await appendResults(account, appendedResults.filter(isUnstored), randomUUID());
  await insertOverrides(account, overrides);
  await insertContextEntries(account, contextEntries);
}
