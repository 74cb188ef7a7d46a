import {
  buildDrawSet,
  listAffectedDrawIds,
  type DrawSet,
  type DrawSource,
  type EvaluatedReview,
} from '@venula/domain';
import { useRef, useState } from 'react';
import { v4 as createId } from 'uuid';
import { getErrorCode, useImportActions, useRefresh, type ErrorCode } from '../../data';
import { useServices } from '../../ports/ServicesProvider';

/** After these, the server may have saved the set without the app learning of it. */
const LOST_RESPONSE_CODES: ErrorCode[] = ['needs_connection', 'timeout', 'internal_error'];
/** These refuse a request unread, so they say nothing about an earlier attempt. */
const UNREAD_REQUEST_CODES: ErrorCode[] = ['unauthorized', 'rate_limited'];

interface Attempt {
  review: EvaluatedReview;
  drawSet: DrawSet;
}

export interface Submission {
  /** The review as it was sent. While it is set, the server may hold it, so it must not change. */
  sentReview: EvaluatedReview | null;
  isSaving: boolean;
  /** The failure of the last attempt. */
  error: unknown;
  /** Null until the server has confirmed. */
  savedDrawIds: string[] | null;
  /** Sends `review`, or repeats the attempt whose outcome is unknown. */
  submitReview: (review: EvaluatedReview) => Promise<void>;
}

export function useSubmission(source: DrawSource): Submission {
  const { device } = useServices();
  const { saveDrawSet } = useImportActions();
  const refresh = useRefresh();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const [savedDrawIds, setSavedDrawIds] = useState<string[] | null>(null);
  // A second tap can arrive before the button has rendered as busy, and would get new ids.
  const isSendingRef = useRef(false);

  function handleFailure(failure: unknown): void {
    const code = getErrorCode(failure);
    const isRetry = attempt !== null;
    const isOutcomeUnknown =
      LOST_RESPONSE_CODES.includes(code) || (isRetry && UNREAD_REQUEST_CODES.includes(code));
    if (!isOutcomeUnknown) {
      setAttempt(null);
      // Another device may have deleted a draw or a custom value that the review refers to.
      void refresh();
    }
    isSendingRef.current = false;
    setIsSaving(false);
    setError(failure);
    device.playHaptic('error');
  }

  async function submitReview(review: EvaluatedReview): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    const nextAttempt = attempt ?? { review, drawSet: buildDrawSet(review, source, createId) };
    setAttempt(nextAttempt);
    setIsSaving(true);
    setError(null);
    try {
      await saveDrawSet(nextAttempt.drawSet);
      setSavedDrawIds(listAffectedDrawIds(nextAttempt.drawSet));
    } catch (failure) {
      handleFailure(failure);
    }
  }

  return { sentReview: attempt?.review ?? null, isSaving, error, savedDrawIds, submitReview };
}
