import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildAccountSnapshot,
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildImportCandidate,
  buildRangeOverride,
  buildRangeRule,
  buildResult,
} from '../../../test/builders.ts';
import * as domain from '../../index.ts';

const revisions = { revisionId: randomUUID(), baseRevisionId: randomUUID() };
const email = 'patient@example.org';
const password = 'correct horse battery';
const summaryRequest = { drawId: randomUUID(), depth: 'simple', language: 'de' };
const summary = {
  ...summaryRequest,
  id: randomUUID(),
  text: 'Text',
  generator: 'rules',
  inputFingerprint: 'a1',
  createdAt: '2026-01-01T00:00:00.000Z',
};
const convertedResult = buildResult({
  comparator: '<=',
  printedRange: { low: 1, high: null, unit: 'nmol/L' },
  originalValue: 2,
  originalUnit: 'nmol/L',
});

const MESSAGES = {
  accountSnapshotSchema: buildAccountSnapshot({
    draws: [buildDraw({ results: [convertedResult] })],
    customValues: [buildCustomLabValue()],
    overrides: [buildRangeOverride()],
    contextEntries: [buildContextEntry()],
    summaries: [summary],
  }),
  apiErrorSchema: { code: 'revision_conflict', message: 'Stale', serverCopy: buildDraw() },
  appendedResultSchema: { ...convertedResult, drawId: randomUUID() },
  credentialsSchema: { email, password },
  customLabValueUpdateSchema: {
    ...revisions,
    name: 'Zonulin',
    unit: '',
    specimen: 'other',
    low: 1,
    high: 2,
  },
  deletionSchema: revisions,
  drugSchema: { atcCode: 'H03AA01', name: 'Levothyroxine', brandName: null },
  emailVerificationRequestSchema: { email },
  emailVerificationSchema: { code: '01234567' },
  importStatusSchema: {
    id: randomUUID(),
    state: 'review',
    progress: { readPageCount: 1, pageCount: 2 },
    failureCode: null,
    candidates: [buildImportCandidate({ warnings: [{ code: 'uncertain_value' }] })],
    omittedLines: [{ rawText: 'Nitrit negativ', reason: 'text_result' }],
    unreadPageNumbers: [2],
  },
  passwordResetRequestSchema: { email },
  passwordResetSchema: { email, password, code: '01234567' },
  profileUpdateSchema: { revisionId: randomUUID(), pinnedLabValueIds: ['ferritin', randomUUID()] },
  rangeOverrideUpdateSchema: { ...revisions, low: null, high: 2 },
  rangeRuleSchema: buildRangeRule(),
  registrationSchema: { email, password, language: 'es' },
  sessionSchema: { token: 'token', userId: randomUUID() },
  summaryRequestSchema: summaryRequest,
  unitConversionSchema: { unit: 'mmol/mol', factor: 0.09148, offset: 2.152 },
};

describe('a complete message', () => {
  it.each(Object.entries(MESSAGES))('passes %s with every field intact', (schemaName, message) => {
    expect(domain[schemaName].parse(message)).toEqual(message);
  });
});

// Stored records and installed apps hold these codes, so a release may add one but never remove one.
describe('a released code', () => {
  it.each([
    ['language', domain.languageSchema, 'de en es'],
    ['sex', domain.sexSchema, 'female male'],
    ['theme', domain.themePreferenceSchema, 'system light dark'],
    ['comparator', domain.comparatorSchema, '< <= > >='],
    ['specimen', domain.specimenSchema, 'serum plasma whole_blood urine other'],
    ['fasting', domain.fastingSchema, 'yes no unknown'],
    ['draw source', domain.drawSourceSchema, 'manual photo pdf migration'],
    ['context kind', domain.contextKindSchema, 'weight activity diet medication condition'],
    ['summary depth', domain.summaryDepthSchema, 'simple explanatory clinical'],
    ['summary generator', domain.summarySchema.shape.generator, 'language_model rules'],
    ['import state', domain.importStatusSchema.shape.state, 'extracting review failed'],
    ['import decision', domain.importCandidateSchema.shape.decision, 'accept change skip custom'],
    ['omitted line', domain.omittedLineSchema.shape.reason, 'text_result unreadable'],
    [
      'import warning',
      domain.importWarningCodeSchema,
      `uncertain_match uncertain_value uncertain_unit ambiguous_number implausible_value
      far_from_printed_range flag_mismatch conflicting_values uncertain_date ambiguous_date missing_date`,
    ],
    [
      'API error',
      domain.apiErrorCodeSchema,
      `invalid_input unauthorized invalid_credentials invalid_code email_taken email_already_verified
      mail_unavailable consent_required not_found revision_conflict date_in_future date_before_birth
      birth_date_after_draw unknown_lab_value unit_in_use payload_too_large rate_limited summary_failed
      internal_error file_too_large too_many_files too_many_pages too_many_scanned_pages image_too_large
      image_too_small image_blurred unsupported_file_type password_protected corrupt_file
      no_values_found extraction_timeout extraction_failed`,
    ],
  ])('for %s is still accepted', (_name, schema, codes) => {
    expect(schema.options).toEqual(expect.arrayContaining(codes.split(/\s+/)));
  });
});
