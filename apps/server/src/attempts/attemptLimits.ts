const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** At most `maxCount` attempts in the `windowMs` that start with the first one. */
export interface AttemptLimit {
  maxCount: number;
  windowMs: number;
}

/** The limits by IP address are high, because a mobile carrier puts many users behind one. */
export const DEFAULT_ATTEMPT_LIMITS = {
  registrationByIp: { maxCount: 20, windowMs: HOUR_MS },
  loginByIp: { maxCount: 100, windowMs: 15 * MINUTE_MS },
  loginByEmailAndIp: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  /** Stops guessing from many IP addresses. A single stranger cannot reach it to block the owner. */
  loginByEmail: { maxCount: 200, windowMs: 15 * MINUTE_MS },
  verificationMailByUser: { maxCount: 5, windowMs: HOUR_MS },
  passwordResetByIp: { maxCount: 40, windowMs: HOUR_MS },
  passwordResetMailByEmail: { maxCount: 5, windowMs: HOUR_MS },
  importByUser: { maxCount: 60, windowMs: HOUR_MS },
  drawSetByUser: { maxCount: 60, windowMs: HOUR_MS },
  summaryByUser: { maxCount: 60, windowMs: HOUR_MS },
} satisfies Record<string, AttemptLimit>;

export type LimitedAction = keyof typeof DEFAULT_ATTEMPT_LIMITS;
export type AttemptLimits = Record<LimitedAction, AttemptLimit>;

/** Returns the default limits with every `maxCount` multiplied by `factor`. */
export function scaleAttemptLimits(factor: number): AttemptLimits {
  const limits = structuredClone(DEFAULT_ATTEMPT_LIMITS);
  for (const limit of Object.values(limits)) limit.maxCount *= factor;
  return limits;
}
