import { randomUUID } from 'node:crypto';
import { buildDrawSet, createReview, drawSetSchema, evaluateReview } from '../src/index.ts';
import { buildAccountSnapshot, buildImportCandidate, buildLabValueDefinition } from './builders.ts';

const CATALOGUE = [
  buildLabValueDefinition(),
  buildLabValueDefinition({ id: 'crp', unit: 'mg/L' }),
  buildLabValueDefinition({
    id: 'vitamin-d',
    decimals: 1,
    conversions: [{ unit: 'nmol/L', factor: 0.4006 }],
  }),
];

/** Each item holds the fields in which a candidate differs from the default one. */
export function buildReview(candidates = [{}], customValues = []) {
  return createReview(
    candidates.map((fields) => buildImportCandidate(fields)),
    customValues,
  );
}

export function evaluateAgainst(review, account = {}) {
  return evaluateReview(review, {
    account: buildAccountSnapshot(account),
    today: '2026-01-01',
    findCatalogueValue: (id) => CATALOGUE.find((labValue) => labValue.id === id) ?? null,
  });
}

export function listLines(review) {
  return review.groups.flatMap((group) => group.lines);
}

export function evaluateLines(review, account) {
  return listLines(evaluateAgainst(review, account));
}

/** Returns the draw set as the server would accept it. */
export function confirmReview(review, account) {
  return drawSetSchema.parse(buildDrawSet(evaluateAgainst(review, account), 'pdf', randomUUID));
}
