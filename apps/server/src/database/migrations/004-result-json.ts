import { sql, type Kysely } from 'kysely';

/**
 * PostgreSQL keeps each result's JSON beside its columns, because encoding it on every read was
 * more than half of its work for `GET /account`. `to_json` is immutable for these types.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE FUNCTION encode_result(
      id uuid, "labValueId" text, "customLabValueId" uuid, value numeric, unit text, comparator text,
      "rawText" text, printed_low numeric, printed_high numeric, printed_unit text,
      "originalValue" numeric, "originalUnit" text
    ) RETURNS json LANGUAGE sql IMMUTABLE AS $$
      SELECT to_json(result) FROM (
        SELECT id, "labValueId", "customLabValueId", value, unit, comparator, "rawText",
          (SELECT printed_range
           FROM (SELECT printed_low AS low, printed_high AS high, printed_unit AS unit) AS printed_range
           WHERE printed_unit IS NOT NULL) AS "printedRange",
          "originalValue", "originalUnit"
      ) AS result
    $$;

    ALTER TABLE results ADD result_json json GENERATED ALWAYS AS (
      encode_result(id, lab_value_id, custom_lab_value_id, value, unit, comparator, raw_text,
        printed_low, printed_high, printed_unit, original_value, original_unit)
    ) STORED;
  `.execute(database);
}
