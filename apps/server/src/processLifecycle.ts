import type { RunningServer } from './startServer.ts';

/** Returns the one-line reason of a start-up failure. */
export function describeStartupError(error: unknown): string {
  // A refused connection to a host name is an AggregateError without a message.
  if (error instanceof AggregateError) return describeStartupError(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return message.replaceAll('\n', ' ');
}

/** Closes `server` on SIGINT or SIGTERM. The process then exits, since nothing is left to run. */
export function closeOnSignal(server: RunningServer): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
}
