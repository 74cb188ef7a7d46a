import {
  IMPORT_LIMITS,
  importStatusSchema,
  type ExtractedReport,
  type ImportFailureCode,
  type ImportProgress,
  type ImportStatus,
} from '@venula/domain';
import { AbortError, NetworkError } from '../../ports/apiClient.ts';
import type { PickedFile } from '../../ports/files.ts';
import type { AccountStore } from './accountStore.ts';
import { prepareAiRequest } from './directRequests.ts';
import { getErrorCode, ignoreError, type ErrorCode } from './errors.ts';

const POLL_INTERVAL_MS = 400;
const POLL_TIMEOUT_MS = 10_000;

export type ExtractionProgress =
  { phase: 'uploading'; fraction: number } | { phase: 'extracting'; pages: ImportProgress | null };

export type ExtractionResult =
  | { state: 'review'; importId: string; report: ExtractedReport }
  | { state: 'failed'; failureCode: ErrorCode }
  | { state: 'cancelled' };

export interface ExtractionOptions {
  signal: AbortSignal;
  onProgress: (progress: ExtractionProgress) => void;
}

function findLimitViolation(files: PickedFile[]): ImportFailureCode | null {
  if (files.length > IMPORT_LIMITS.maxFileCount) return 'too_many_files';
  const hasLargeFile = files.some((file) => file.sizeBytes > IMPORT_LIMITS.maxFileBytes);
  return hasLargeFile ? 'file_too_large' : null;
}

/** Deletes the server's files and candidates. If it fails, the server does so after an hour. */
export async function deleteImport(account: AccountStore, importId: string): Promise<void> {
  await account.client
    .sendRequest({ method: 'DELETE', path: `/imports/${importId}` })
    .catch(ignoreError);
}

async function uploadReport(
  account: AccountStore,
  files: PickedFile[],
  { signal, onProgress }: ExtractionOptions,
): Promise<string> {
  await prepareAiRequest(account);
  if (signal.aborted) throw new AbortError();
  const response = await account.client.uploadFiles({
    path: '/imports',
    files,
    signal,
    onProgress: (fraction) => onProgress({ phase: 'uploading', fraction }),
  });
  return importStatusSchema.pick({ id: true }).parse(response).id;
}

/** Resolves to null if no response arrives, so that a short outage does not end the import. */
async function fetchStatus(
  account: AccountStore,
  importId: string,
  signal: AbortSignal,
): Promise<ImportStatus | null> {
  try {
    const path = `/imports/${importId}`;
    const request = { method: 'GET', path, timeoutMs: POLL_TIMEOUT_MS, signal } as const;
    return importStatusSchema.parse(await account.client.sendRequest(request));
  } catch (error) {
    if (error instanceof NetworkError) return null;
    throw error;
  }
}

async function pollImport(
  account: AccountStore,
  importId: string,
  { signal, onProgress }: ExtractionOptions,
): Promise<ExtractionResult> {
  let deadlineMs = Date.now() + IMPORT_LIMITS.timeoutMs;
  let hasStarted = false;
  onProgress({ phase: 'extracting', pages: null });
  while (!signal.aborted) {
    // The last poll starts after the deadline, so an app that was suspended still gets its result.
    const isLastPoll = Date.now() >= deadlineMs;
    const status = await fetchStatus(account, importId, signal);
    if (status?.state === 'review') return { state: 'review', importId, report: status };
    if (status?.state === 'failed') {
      return { state: 'failed', failureCode: status.failureCode ?? 'extraction_failed' };
    }
    if (status?.progress && !hasStarted) {
      // As on the server, the wait for a worker does not shorten the time for the extraction.
      hasStarted = true;
      deadlineMs = Date.now() + IMPORT_LIMITS.timeoutMs;
    } else if (isLastPoll) {
      return { state: 'failed', failureCode: 'extraction_timeout' };
    }
    if (status !== null) onProgress({ phase: 'extracting', pages: status.progress });
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return { state: 'cancelled' };
}

/** Uploads `files` and waits for their candidates. Never rejects. */
export async function extractReport(
  account: AccountStore,
  files: PickedFile[],
  options: ExtractionOptions,
): Promise<ExtractionResult> {
  const limitViolation = findLimitViolation(files);
  if (limitViolation !== null) return { state: 'failed', failureCode: limitViolation };

  let importId: string | null = null;
  let result: ExtractionResult;
  try {
    importId = await uploadReport(account, files, options);
    result = await pollImport(account, importId, options);
  } catch (error) {
    result = { state: 'failed', failureCode: getErrorCode(error) };
  }
  if (options.signal.aborted) result = { state: 'cancelled' };
  if (importId !== null && result.state !== 'review') void deleteImport(account, importId);
  return result;
}
