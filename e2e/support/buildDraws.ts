import { randomUUID } from 'node:crypto';
import { findLabValue } from '@venula/catalogue';
import { addDays, drawSetSchema, parseQuantity, type DrawSet, type IsoDate } from '@venula/domain';

/** Results by lab value id, such as "<0.5" or "15.2 pmol/L". The default unit is the catalogue's. */
export type DrawRow = [daysAgo: number, results: Record<string, string>];

function buildResult([labValueId, text]: [string, string]): object {
  const [quantityText = '', unit = findLabValue(labValueId)?.unit] = text.split(' ');
  return { id: randomUUID(), labValueId, unit, ...parseQuantity(quantityText, '.') };
}

export function buildDraws(today: IsoDate, rows: DrawRow[]): DrawSet {
  const draws = rows.map(([daysAgo, results]) => ({
    id: randomUUID(),
    revisionId: randomUUID(),
    date: addDays(today, -daysAgo),
    reason: '',
    fasting: 'unknown',
    source: 'manual',
    results: Object.entries(results).map(buildResult),
  }));
  return drawSetSchema.parse({ draws });
}
