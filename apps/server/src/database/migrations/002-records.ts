import { sql, type Kysely } from 'kysely';

/**
 * Clients generate the ids, so every key starts with `user_id`: an id can neither collide with nor
 * refer to another user's row. Numbers are `numeric`, which keeps their decimal digits exactly.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE applied_revisions (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      revision_id uuid NOT NULL,
      PRIMARY KEY (user_id, revision_id)
    );

    CREATE TABLE custom_lab_values (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      revision_id uuid NOT NULL,
      name text NOT NULL,
      unit text NOT NULL,
      specimen text NOT NULL,
      low numeric,
      high numeric,
      PRIMARY KEY (user_id, id)
    );

    CREATE TABLE range_overrides (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      lab_value_id text NOT NULL,
      revision_id uuid NOT NULL,
      low numeric,
      high numeric,
      updated_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, lab_value_id)
    );

    CREATE TABLE draws (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      revision_id uuid NOT NULL,
      date date NOT NULL,
      reason text NOT NULL,
      fasting text NOT NULL,
      source text NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, id)
    );

    CREATE TABLE results (
      user_id uuid NOT NULL,
      id uuid NOT NULL,
      draw_id uuid NOT NULL,
      sort_index integer NOT NULL,
      lab_value_id text,
      custom_lab_value_id uuid,
      value numeric NOT NULL,
      unit text NOT NULL,
      comparator text,
      raw_text text,
      printed_low numeric,
      printed_high numeric,
      printed_unit text,
      original_value numeric,
      original_unit text,
      PRIMARY KEY (user_id, id),
      FOREIGN KEY (user_id, draw_id) REFERENCES draws ON DELETE CASCADE,
      FOREIGN KEY (user_id, custom_lab_value_id) REFERENCES custom_lab_values ON DELETE CASCADE,
      CHECK (num_nonnulls(lab_value_id, custom_lab_value_id) = 1)
    );
    CREATE INDEX ON results (user_id, draw_id, sort_index);
    CREATE INDEX ON results (user_id, custom_lab_value_id) WHERE custom_lab_value_id IS NOT NULL;

    CREATE TABLE context_entries (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      revision_id uuid NOT NULL,
      kind text NOT NULL,
      valid_from date NOT NULL,
      valid_to date,
      text text NOT NULL,
      number_value numeric,
      drug_code text,
      PRIMARY KEY (user_id, id)
    );

    CREATE TABLE summaries (
      user_id uuid NOT NULL,
      draw_id uuid NOT NULL,
      depth text NOT NULL,
      language text NOT NULL,
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      text text NOT NULL,
      generator text NOT NULL,
      input_fingerprint text NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, draw_id, depth, language),
      FOREIGN KEY (user_id, draw_id) REFERENCES draws ON DELETE CASCADE
    );
  `.execute(database);
}
