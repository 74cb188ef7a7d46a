const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export interface Backoff {
  /** Schedules a retry, each time after twice the previous delay, unless one is scheduled. */
  scheduleRetry: () => void;
  isWaiting: () => boolean;
  /** Cancels the scheduled retry and returns to the first delay. */
  reset: () => void;
}

export function createBackoff(retry: () => void): Backoff {
  let delayMs = FIRST_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | null = null;

  function runRetry(): void {
    timer = null;
    retry();
  }

  return {
    scheduleRetry() {
      if (timer !== null) return;
      // Jitter keeps all devices from returning at the same moment after an outage.
      timer = setTimeout(runRetry, delayMs * (1 - Math.random() / 4));
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    isWaiting: () => timer !== null,
    reset() {
      if (timer !== null) clearTimeout(timer);
      timer = null;
      delayMs = FIRST_DELAY_MS;
    },
  };
}
