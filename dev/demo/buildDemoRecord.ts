import { randomUUID } from 'node:crypto';
import { findLabValue } from '@venula/catalogue';
import {
  addDays,
  drawSetSchema,
  parseQuantity,
  type DrawSet,
  type IsoDate,
  type ProfileChanges,
} from '@venula/domain';
import {
  DEMO_AGE_DAYS,
  DEMO_CONTEXT,
  DEMO_DRAWS,
  DEMO_PINNED_IDS,
  DEMO_RESULTS,
} from './demoHistory.ts';

function buildResults(drawIndex: number): unknown[] {
  return Object.entries(DEMO_RESULTS).flatMap(([labValueId, cells]) => {
    const [quantityText = '', unit = findLabValue(labValueId)?.unit] =
      cells[drawIndex]?.split(' ') ?? [];
    const quantity = parseQuantity(quantityText, '.');
    return quantity === null ? [] : [{ id: randomUUID(), labValueId, unit, ...quantity }];
  });
}

/** Builds the demo history so that it ends shortly before `today`. */
export function buildDemoRecord(today: IsoDate): { profile: ProfileChanges; drawSet: DrawSet } {
  const draws = DEMO_DRAWS.map(({ daysAgo, ...fields }, drawIndex) => ({
    ...fields,
    id: randomUUID(),
    revisionId: randomUUID(),
    date: addDays(today, -daysAgo),
    source: 'manual',
    results: buildResults(drawIndex),
  }));
  const contextEntries = DEMO_CONTEXT.map(({ fromDaysAgo, toDaysAgo, text = '', ...fields }) => ({
    ...fields,
    id: randomUUID(),
    revisionId: randomUUID(),
    text,
    validFrom: addDays(today, -fromDaysAgo),
    validTo: toDaysAgo === undefined ? null : addDays(today, -toDaysAgo),
  }));
  return {
    profile: {
      birthDate: addDays(today, -DEMO_AGE_DAYS),
      sex: 'female',
      aiConsent: true,
      pinnedLabValueIds: DEMO_PINNED_IDS,
    },
    drawSet: drawSetSchema.parse({ draws, contextEntries }),
  };
}
