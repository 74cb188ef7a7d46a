import { ApiError } from '../http/apiError.ts';
import {
  runAccountTransaction,
  type AccountScope,
  type LockedAccount,
} from './accountTransaction.ts';
import { detectReplay } from './appliedRevisions.ts';

export interface RevisedRecord {
  revisionId: string;
}

export interface RevisionWrite<Stored extends RevisedRecord> {
  /** A creation has no `baseRevisionId`. */
  revision: { revisionId: string; baseRevisionId?: string };
  findRecord: (scope: AccountScope) => Promise<Stored | undefined>;
  applyChange: (account: LockedAccount) => Promise<void>;
}

interface WriteOutcome<Stored> {
  isCreated: boolean;
  /** The record as stored after the write. Undefined if it is deleted. */
  record: Stored | undefined;
}

export function createConflictError(serverCopy: RevisedRecord): ApiError {
  const message = `The record is stored with revisionId ${serverCopy.revisionId}`;
  return new ApiError('revision_conflict', message, { serverCopy });
}

/**
 * The rule of every creation, update and deletion. A known `revisionId` is a replay and changes
 * nothing. Otherwise the change applies only if the stored revision is `baseRevisionId`.
 */
export function writeRevision<Stored extends RevisedRecord>(
  { database, userId }: AccountScope,
  { revision, findRecord, applyChange }: RevisionWrite<Stored>,
): Promise<WriteOutcome<Stored>> {
  return runAccountTransaction(database, userId, async (account) => {
    const isReplay = await detectReplay(account, revision.revisionId);
    const record = await findRecord(account);
    if (isReplay) return { isCreated: false, record };

    if (record?.revisionId !== revision.baseRevisionId) {
      throw record ? createConflictError(record) : new ApiError('not_found', 'No such record');
    }
    await applyChange(account);
    return { isCreated: record === undefined, record: await findRecord(account) };
  });
}
