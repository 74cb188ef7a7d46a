import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      is_email_verified boolean NOT NULL DEFAULT false,
      password_hash text NOT NULL,
      birth_date date,
      sex text,
      language text NOT NULL,
      theme text NOT NULL DEFAULT 'system',
      ai_consent boolean NOT NULL DEFAULT false,
      ai_consent_at timestamptz,
      pinned_lab_value_ids text[] NOT NULL DEFAULT '{}'
    );

    CREATE TABLE sessions (
      token_hash bytea PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (expires_at);

    CREATE TABLE mail_codes (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      purpose text NOT NULL,
      code_hash bytea NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, purpose)
    );
    CREATE INDEX ON mail_codes (code_hash);

    CREATE TABLE attempt_counters (
      subject_hash bytea NOT NULL,
      action text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (subject_hash, action)
    );
  `.execute(database);
}
