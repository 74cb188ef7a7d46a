import {
  drawSetSchema,
  profileChangesSchema,
  summaryRequestSchema,
  type AccountSnapshot,
  type Deletion,
  type Summary,
} from '@venula/domain';
import { removeRecord, storeRecord } from '@venula/mobile/data/core/applyEdits';
import type { ResourceRecord } from '@venula/mobile/data/core/edits';
import { ApiError, type ApiRequest } from '@venula/mobile/ports';
import { DRUGS, SUMMARY_TEXT, TWO_DATE_REPORT } from './fixedResponses.ts';

export interface InMemoryAccount {
  password: string;
  snapshot: AccountSnapshot;
}

export const IMPORT_ID = '00000000-0000-4000-8000-000000000001';

function findRecord(snapshot: AccountSnapshot, path: string): Partial<ResourceRecord> {
  const [, collection, id] = path.split('/');
  const hasId = (record: { id: string }): boolean => record.id === id;
  switch (collection) {
    case 'draws':
      return { resource: 'draw', record: snapshot.draws.find(hasId) };
    case 'context':
      return { resource: 'contextEntry', record: snapshot.contextEntries.find(hasId) };
    case 'custom-values':
      return { resource: 'customValue', record: snapshot.customValues.find(hasId) };
    case 'overrides': {
      const record = snapshot.overrides.find((override) => override.labValueId === id);
      return { resource: 'override', record };
    }
    default:
      throw new ApiError(404, 'not_found');
  }
}

function writeRecord(account: InMemoryAccount, { method, path, body }: ApiRequest): unknown {
  const stored = findRecord(account.snapshot, path);
  if (method !== 'POST' && stored.record === undefined) throw new ApiError(404, 'not_found');
  const { baseRevisionId, ...fields } = body as Deletion;
  if (method === 'DELETE') {
    account.snapshot = removeRecord(account.snapshot, stored as ResourceRecord, fields.revisionId);
    return null;
  }
  const now = new Date().toISOString();
  const timestamps = {
    ...(stored.resource === 'draw' && { createdAt: now }),
    ...(stored.resource === 'override' && { updatedAt: now }),
  };
  const record = { ...timestamps, ...stored.record, ...fields };
  account.snapshot = storeRecord(account.snapshot, { ...stored, record } as ResourceRecord);
  return record;
}

function updateProfile({ snapshot }: InMemoryAccount, body: unknown): unknown {
  const changes = profileChangesSchema.parse(body);
  const consentTime = 'aiConsent' in changes && { aiConsentAt: new Date().toISOString() };
  snapshot.profile = { ...snapshot.profile, ...changes, ...consentTime };
  return snapshot.profile;
}

function saveDrawSet({ snapshot }: InMemoryAccount, body: unknown): AccountSnapshot {
  const drawSet = drawSetSchema.parse(body);
  const now = new Date().toISOString();
  snapshot.customValues.push(...drawSet.customValues);
  snapshot.contextEntries.push(...drawSet.contextEntries);
  snapshot.overrides.push(...drawSet.overrides.map((fields) => ({ ...fields, updatedAt: now })));
  snapshot.draws.push(...drawSet.draws.map((fields) => ({ ...fields, createdAt: now })));
  for (const { drawId, ...result } of drawSet.appendedResults) {
    snapshot.draws.find((draw) => draw.id === drawId)?.results.push(result);
  }
  return snapshot;
}

function createSummary({ snapshot }: InMemoryAccount, body: unknown): Summary {
  const summary: Summary = {
    ...summaryRequestSchema.parse(body),
    id: crypto.randomUUID(),
    text: SUMMARY_TEXT,
    generator: 'rules',
    inputFingerprint: '',
    createdAt: new Date().toISOString(),
  };
  snapshot.summaries.unshift(summary);
  return summary;
}

/** Answers a signed-in request from `account`. It stores what it gets and checks no rule. */
export function answerAccountRequest(account: InMemoryAccount, request: ApiRequest): unknown {
  const { profile } = account.snapshot;
  switch (`${request.method} ${request.path}`) {
    case 'GET /account':
      return account.snapshot;
    case 'PUT /profile':
      return updateProfile(account, request.body);
    case 'POST /auth/email-verification':
      profile.email = (request.body as { email?: string }).email ?? profile.email;
      return null;
    case 'POST /auth/email-verification/confirm':
      profile.isEmailVerified = true;
      return null;
    case 'POST /draw-sets':
      return saveDrawSet(account, request.body);
    case 'POST /imports':
      return { id: IMPORT_ID };
    case `GET /imports/${IMPORT_ID}`:
      return {
        id: IMPORT_ID,
        state: 'review',
        progress: null,
        failureCode: null,
        ...TWO_DATE_REPORT,
      };
    case `DELETE /imports/${IMPORT_ID}`:
      return null;
    case 'POST /summaries':
      return createSummary(account, request.body);
    case 'GET /drugs': {
      const searchText = request.query?.q?.toLowerCase() ?? '';
      return DRUGS.filter((drug) => drug.name.toLowerCase().startsWith(searchText));
    }
    default:
      return writeRecord(account, request);
  }
}
