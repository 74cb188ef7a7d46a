import { isOutOfRange } from '../ranges/verdict.ts';
import type { EvaluatedRecord, Measurement } from '../record/evaluateRecord.ts';

/** Returns the most recent measurement of every lab value in `record`. */
export function listLatestMeasurements(record: EvaluatedRecord): Measurement[] {
  return [...record.histories.values()].flatMap((history) => history.slice(-1));
}

/** Returns the out-of-range results that no later draw repeats, without those of the latest draw. */
export function listEarlierOutOfRange(record: EvaluatedRecord): Measurement[] {
  const latestMeasurements = new Set(listLatestMeasurements(record));
  return record.draws
    .slice(1)
    .flatMap(({ measurements }) => measurements)
    .filter((measurement) => latestMeasurements.has(measurement))
    .filter(({ verdict }) => isOutOfRange(verdict));
}
