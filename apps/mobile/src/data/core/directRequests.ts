import {
  accountSnapshotSchema,
  profileSchema,
  summarySchema,
  type drawSetSchema,
  type Summary,
  type SummaryRequest,
} from '@venula/domain';
import type { z } from 'zod';
import { ApiError } from '../../ports/apiClient.ts';
import { shareUnchangedRecords } from './accountCache.ts';
import type { AccountStore } from './accountStore.ts';

const DRAW_SET_TIMEOUT_MS = 120_000;
const SUMMARY_TIMEOUT_MS = 90_000;

export type DrawSetInput = z.input<typeof drawSetSchema>;

function assertAiConsent(account: AccountStore): void {
  if (!account.getState().snapshot?.profile.aiConsent) throw new ApiError(403, 'consent_required');
}

/** Empties the queue. Without consent, also one withdrawn meanwhile, it rejects as the server would. */
export async function prepareAiRequest(account: AccountStore): Promise<void> {
  assertAiConsent(account);
  await account.sync.flushQueue();
  assertAiConsent(account);
}

export function grantAiConsent(account: AccountStore): Promise<void> {
  return account.sync.writeDirectly(async () => {
    const body = { aiConsent: true };
    const response = await account.client.sendRequest({ method: 'PUT', path: '/profile', body });
    return (snapshot) => ({ ...snapshot, profile: profileSchema.parse(response) });
  });
}

/** A retry is safe if it passes the same `drawSet`, with the same ids. */
export function saveDrawSet(account: AccountStore, drawSet: DrawSetInput): Promise<void> {
  return account.sync.writeDirectly(async () => {
    const response = await account.client.sendRequest({
      method: 'POST',
      path: '/draw-sets',
      body: drawSet,
      timeoutMs: DRAW_SET_TIMEOUT_MS,
    });
    return (snapshot) => shareUnchangedRecords(snapshot, accountSnapshotSchema.parse(response));
  });
}

export function isSameSummary(first: SummaryRequest, second: SummaryRequest): boolean {
  return (
    first.drawId === second.drawId &&
    first.depth === second.depth &&
    first.language === second.language
  );
}

/** Runs beside the queue, so that a slow generator delays no edit. */
export async function generateSummary(
  account: AccountStore,
  request: SummaryRequest,
): Promise<Summary> {
  await prepareAiRequest(account);
  const response = await account.client.sendRequest({
    method: 'POST',
    path: '/summaries',
    body: request,
    timeoutMs: SUMMARY_TIMEOUT_MS,
  });
  const summary = summarySchema.parse(response);
  await account.sync.updateCache((snapshot) => ({
    ...snapshot,
    summaries: [...snapshot.summaries.filter((other) => !isSameSummary(other, summary)), summary],
  }));
  return summary;
}
