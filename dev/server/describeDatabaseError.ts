import { describeStartupError } from '@venula/server';

export function describeDatabaseError(error: unknown): string {
  return `Cannot use PostgreSQL (${describeStartupError(error)}). Start it, or set DATABASE_URL to a server whose role may create databases.`;
}
