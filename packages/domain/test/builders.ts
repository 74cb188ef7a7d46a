import { randomUUID } from 'node:crypto';
import type { Draw } from '../src/index.ts';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export function buildResult(fields = {}) {
  return {
    id: randomUUID(),
    labValueId: 'ferritin',
    customLabValueId: null,
    value: 80,
    unit: 'ng/mL',
    comparator: null,
    rawText: null,
    printedRange: null,
    originalValue: null,
    originalUnit: null,
    ...fields,
  };
}

export function buildDraw(fields = {}): Draw {
  return {
    id: randomUUID(),
    revisionId: randomUUID(),
    date: '2025-06-15',
    reason: '',
    fasting: 'unknown',
    source: 'manual',
    createdAt: TIMESTAMP,
    results: [buildResult()],
    ...fields,
  };
}

export function buildProfile(fields = {}) {
  return {
    userId: randomUUID(),
    email: 'patient@example.org',
    isEmailVerified: true,
    birthDate: '1985-03-10',
    sex: 'female',
    language: 'en',
    theme: 'system',
    aiConsent: false,
    aiConsentAt: null,
    pinnedLabValueIds: [],
    ...fields,
  };
}

export function buildCustomLabValue(fields = {}) {
  return {
    id: randomUUID(),
    revisionId: randomUUID(),
    name: 'Zonulin',
    unit: 'ng/mL',
    specimen: 'serum',
    low: null,
    high: 48,
    ...fields,
  };
}

export function buildRangeOverride(fields = {}) {
  return {
    labValueId: 'ferritin',
    revisionId: randomUUID(),
    low: 30,
    high: 200,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildContextEntry(fields = {}) {
  return {
    id: randomUUID(),
    revisionId: randomUUID(),
    kind: 'diet',
    validFrom: '2020-01-01',
    validTo: null,
    text: 'Vegetarian',
    numberValue: null,
    drugCode: null,
    ...fields,
  };
}

export function buildAccountSnapshot(fields = {}) {
  return {
    profile: buildProfile(),
    draws: [],
    customValues: [],
    overrides: [],
    contextEntries: [],
    summaries: [],
    ...fields,
  };
}

export function buildRangeRule(fields = {}) {
  return {
    sex: 'any',
    ageMinYears: 18,
    ageMaxYears: 120,
    low: 15,
    high: 150,
    sourceId: 'general-knowledge',
    ...fields,
  };
}

export function buildLabValueDefinition(fields = {}) {
  return {
    id: 'ferritin',
    unit: 'ng/mL',
    decimals: 0,
    conversions: [],
    rangeRules: [buildRangeRule()],
    ...fields,
  };
}

export function buildImportCandidate(fields = {}) {
  return {
    drawDate: '2025-06-15',
    alternativeDrawDate: null,
    rawName: 'Ferritin',
    rawText: 'Ferritin 80 ng/mL',
    value: 80,
    comparator: null,
    unit: 'ng/mL',
    printedRange: null,
    proposedLabValueId: 'ferritin',
    decision: 'accept',
    pageNumber: 1,
    warnings: [],
    ...fields,
  };
}
