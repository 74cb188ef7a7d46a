import type { Summary, SummaryRequest } from '@venula/domain';
import { useMemo } from 'react';
import { useSnapshot } from './account';
import { useAccountGetter } from './contexts';
import { generateSummary, isSameSummary } from './core/directRequests';

/** Returns the stored summary of one draw, depth and language. It is readable offline. */
export function useSummary(request: SummaryRequest): Summary | null {
  return useSnapshot().summaries.find((summary) => isSameSummary(summary, request)) ?? null;
}

interface SummaryActions {
  /** Needs a connection and AI consent. */
  generateSummary: (request: SummaryRequest) => Promise<Summary>;
}

export function useSummaryActions(): SummaryActions {
  const getAccount = useAccountGetter();
  return useMemo(
    () => ({ generateSummary: (request) => generateSummary(getAccount(), request) }),
    [getAccount],
  );
}
