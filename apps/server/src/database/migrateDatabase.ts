import { Migrator } from 'kysely/migration';
import type { Database } from './database.ts';
import * as accounts from './migrations/001-accounts.ts';
import * as records from './migrations/002-records.ts';
import * as imports from './migrations/003-imports.ts';
import * as resultJson from './migrations/004-result-json.ts';

const migrations = {
  '001-accounts': accounts,
  '002-records': records,
  '003-imports': imports,
  '004-result-json': resultJson,
};

/** Applies the pending migrations in one transaction. Concurrent callers wait on a lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error) throw error;
  if (error !== undefined) throw new Error('Migration failed', { cause: error });
}
