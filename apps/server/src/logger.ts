import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

export interface ErrorDescription {
  type: string;
  code?: string;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/**
 * Describes `error` without its message and its other properties. Those of PostgreSQL, SMTP and
 * parser errors quote the input, which is health data or an e-mail address.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    stackFrames: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Writes JSON lines to `destination`, by default to standard output. Log an error as `err`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
