import { sql, type Kysely } from 'kysely';

/** Unlogged tables keep uploads and candidates out of the write-ahead log, replicas and backups. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE UNLOGGED TABLE imports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      state text NOT NULL DEFAULT 'extracting',
      progress json,
      report json,
      failure_code text,
      times_out_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON imports (user_id);

    CREATE UNLOGGED TABLE import_files (
      import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
      sort_index integer NOT NULL,
      content bytea NOT NULL,
      PRIMARY KEY (import_id, sort_index)
    );
    -- PDF and JPEG files are already compressed.
    ALTER TABLE import_files ALTER content SET STORAGE EXTERNAL;
  `.execute(database);
}
