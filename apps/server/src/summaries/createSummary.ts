import { findLabValue } from '@venula/catalogue';
import {
  buildSummaryInput,
  evaluateRecord,
  getSummaryFingerprint,
  type Summary,
  type SummaryInput,
  type SummaryRequest,
} from '@venula/domain';
import { readAccountSnapshot } from '../account/accountSnapshot.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { findDraw } from '../draws/drawQueries.ts';
import { ApiError } from '../http/apiError.ts';
import { assertAiConsent } from '../profile/profileQueries.ts';
import {
  runAccountTransaction,
  runConsistentRead,
  type AccountScope,
} from '../revisions/accountTransaction.ts';
import { upsertSummary } from './summaryQueries.ts';

async function readSummaryInput(scope: AccountScope, drawId: string): Promise<SummaryInput> {
  const snapshot = await readAccountSnapshot(scope);
  assertAiConsent(snapshot.profile);
  const input = buildSummaryInput(snapshot, evaluateRecord(snapshot, findLabValue), drawId);
  if (input === null) throw new ApiError('not_found', 'No such draw');
  return input;
}

/** Generates and stores a summary. No connection or lock is held while the generator runs. */
export async function createSummary(
  { database, summaryGenerator }: ServerDependencies,
  userId: string,
  request: SummaryRequest,
): Promise<Summary> {
  const { drawId, depth, language } = request;
  const input = await runConsistentRead(database, userId, (scope) =>
    readSummaryInput(scope, drawId),
  );
  const text = await summaryGenerator.generateText(input, { depth, language });

  // Consent or the draw may have been removed in the meantime. An edit only outdates the summary.
  return runAccountTransaction(database, userId, async (account) => {
    assertAiConsent(account.profile);
    if (!(await findDraw(account, drawId))) throw new ApiError('not_found', 'No such draw');
    return upsertSummary(account, {
      ...request,
      text,
      generator: summaryGenerator.kind,
      inputFingerprint: getSummaryFingerprint(input),
    });
  });
}
