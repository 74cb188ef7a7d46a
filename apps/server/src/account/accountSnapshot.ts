import { accountSnapshotSchema, type AccountSnapshot } from '@venula/domain';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { createAccountDeletedError } from '../profile/profileQueries.ts';
import type { AccountScope } from '../revisions/accountTransaction.ts';

function formatTimestamp(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Turns `query` into a subquery whose value is its one row as a JSON object. */
function selectObject(query: string): string {
  return `(SELECT to_json(item) FROM (${query}) AS item)`;
}

/** Turns `query` into a subquery whose value is its rows as a JSON array, in their order. */
function selectArray(query: string): string {
  return `to_json(ARRAY(SELECT item FROM (${query}) AS item))`;
}

const PROFILE = `
  SELECT id AS "userId", email, is_email_verified AS "isEmailVerified", birth_date AS "birthDate",
    sex, language, theme, ai_consent AS "aiConsent",
    ${formatTimestamp('ai_consent_at')} AS "aiConsentAt",
    pinned_lab_value_ids AS "pinnedLabValueIds"`;

const RESULTS = `to_json(ARRAY(
  SELECT result_json FROM results
  WHERE user_id = draws.user_id AND draw_id = draws.id ORDER BY sort_index))`;

const DRAWS = `
  SELECT id, revision_id AS "revisionId", date, reason, fasting, source,
    ${formatTimestamp('created_at')} AS "createdAt", ${RESULTS} AS results
  FROM draws WHERE user_id = users.id ORDER BY date DESC, created_at DESC, id`;

const CUSTOM_VALUES = `
  SELECT id, revision_id AS "revisionId", name, unit, specimen, low, high
  FROM custom_lab_values WHERE user_id = users.id ORDER BY name, id`;

const OVERRIDES = `
  SELECT lab_value_id AS "labValueId", revision_id AS "revisionId", low, high,
    ${formatTimestamp('updated_at')} AS "updatedAt"
  FROM range_overrides WHERE user_id = users.id ORDER BY lab_value_id`;

const CONTEXT_ENTRIES = `
  SELECT id, revision_id AS "revisionId", kind, valid_from AS "validFrom", valid_to AS "validTo",
    text, number_value AS "numberValue", drug_code AS "drugCode"
  FROM context_entries WHERE user_id = users.id ORDER BY valid_from DESC, id`;

const SUMMARIES = `
  SELECT id, draw_id AS "drawId", depth, language, text, generator,
    input_fingerprint AS "inputFingerprint", ${formatTimestamp('created_at')} AS "createdAt"
  FROM summaries WHERE user_id = users.id ORDER BY created_at DESC`;

const SNAPSHOT = selectObject(`
  SELECT ${selectObject(PROFILE)} AS profile,
    ${selectArray(DRAWS)} AS draws,
    ${selectArray(CUSTOM_VALUES)} AS "customValues",
    ${selectArray(OVERRIDES)} AS overrides,
    ${selectArray(CONTEXT_ENTRIES)} AS "contextEntries",
    ${selectArray(SUMMARIES)} AS summaries`);

/**
 * Returns the `AccountSnapshot` as JSON text, from one statement and therefore consistent.
 * PostgreSQL writes the JSON: parsing, validating and serialising a record of 500 results here took
 * 11 ms of CPU, and 300 requests a second allow 3. A test compares it with the resources' routes.
 */
export async function readSnapshotJson({ database, userId }: AccountScope): Promise<string> {
  const { snapshotJson } = await database
    .selectFrom('users')
    .select(sql.raw<string>(`${SNAPSHOT}::text`).as('snapshotJson'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createAccountDeletedError);
  return snapshotJson;
}

export async function readAccountSnapshot(scope: AccountScope): Promise<AccountSnapshot> {
  return accountSnapshotSchema.parse(JSON.parse(await readSnapshotJson(scope)));
}

/** Fastify sends a string with a JSON content type as it is. */
export function sendSnapshotJson(reply: FastifyReply, snapshotJson: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(snapshotJson);
}
