import { findLabValue } from '@venula/catalogue';
import { addYears, evaluateRecord, type Draw, type Measurement } from '@venula/domain';

const PROFILE = { sex: 'female', birthDate: '1985-01-01' } as const;
const FIRST_DATE = '2020-01-01';

/** Returns one yearly measurement for each of `values`, judged by the catalogue like a real one. */
function createHistory(labValueId: string, unit: string, values: number[]): Measurement[] {
  const draws = values.map((value, index): Draw => {
    const date = addYears(FIRST_DATE, index);
    return {
      id: date,
      revisionId: date,
      date,
      createdAt: date,
      reason: '',
      fasting: 'unknown',
      source: 'manual',
      results: [
        {
          id: date,
          labValueId,
          customLabValueId: null,
          value,
          unit,
          comparator: null,
          rawText: null,
          printedRange: null,
          originalValue: null,
          originalUnit: null,
        },
      ],
    };
  });
  const record = { profile: PROFILE, draws, customValues: [], overrides: [] };
  return evaluateRecord(record, findLabValue).histories.get(labValueId) ?? [];
}

export const HAEMOGLOBIN_HISTORY = createHistory('haemoglobin', 'g/dL', [13.4]);
export const FERRITIN_HISTORY = createHistory('ferritin', 'ng/mL', [12, 14, 27, 58, 72, 84]);
