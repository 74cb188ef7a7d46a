import { createBackoff } from '../core/backoff';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function measureNextDelayMs(backoff) {
  const startMs = Date.now();
  backoff.scheduleRetry();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

it('doubles the delay up to a minute', () => {
  const backoff = createBackoff(() => {});

  const delaysMs = Array.from({ length: 8 }, () => measureNextDelayMs(backoff));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

it('returns to the first delay after a reset', () => {
  const backoff = createBackoff(() => {});
  measureNextDelayMs(backoff);

  backoff.reset();

  expect(measureNextDelayMs(backoff)).toBe(1000);
});
