import type { AccountSnapshot, EvaluatedRecord, IsoDate } from '@venula/domain';
import { use } from 'react';
import {
  EvaluatedRecordContext,
  RetainedEvaluationContext,
  RetainedSnapshotContext,
  SnapshotContext,
  TodayContext,
  useAccountValue,
  useAppField,
  useObservedField,
  useProvidedValue,
} from './contexts';

interface AccountStatus {
  /** `ready` once a snapshot exists, cached or fetched. A visitor stays at `loading`. */
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

export function useAccountStatus(): AccountStatus {
  const sync = useAppField('account')?.sync;
  const snapshot = useOptionalSnapshot();
  const hasSyncFailed = useObservedField(sync, 'hasSyncFailed');
  const retryLoad = (): void => void sync?.refreshRecord();
  if (snapshot !== null) return { status: 'ready', retry: retryLoad };
  return { status: hasSyncFailed ? 'failed' : 'loading', retry: retryLoad };
}

/** Returns the whole record with pending edits applied, or null unless the account is `ready`. */
export function useOptionalSnapshot(): AccountSnapshot | null {
  return use(RetainedSnapshotContext) ?? use(SnapshotContext);
}

export function useSnapshot(): AccountSnapshot {
  return useAccountValue(useOptionalSnapshot());
}

/** Returns every verdict, computed once for all screens. A visitor's record is empty. */
export function useEvaluatedRecord(): EvaluatedRecord {
  const record = use(RetainedEvaluationContext) ?? use(EvaluatedRecordContext);
  if (record === null) throw new Error('useEvaluatedRecord needs a DataProvider above it');
  return record;
}

/** Returns the date in the device's time zone, and follows it past midnight. */
export function useToday(): IsoDate {
  return useProvidedValue(TodayContext);
}
