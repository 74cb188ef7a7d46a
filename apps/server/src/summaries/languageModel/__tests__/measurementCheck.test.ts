import { buildContextEntry } from '@venula/domain/testing';
import { expect, it } from 'vitest';
import { buildInput } from '../../../../test/summaryInputs.ts';
import { citesUnknownMeasurement } from '../measurementCheck.ts';

const input = buildInput(
  { tsh: 4.6, ferritin: 9, leukocytes: 5.1, egfr: 88, hba1c: 5.4, 'vitamin-b12': 1250 },
  {
    previous: { tsh: 2.9, ferritin: 22 },
    contextEntries: [buildContextEntry({ kind: 'medication', text: 'Prednisolone 5 mg/day' })],
  },
);

it.each([
  ['en', 'TSH is 4.6 mIU/L.'],
  ['de', 'TSH liegt bei 4,6 mU/l, also leicht darüber.'],
  ['es', 'La TSH es de 4,60 µUI/mL (0,27–4,2 mUI/L).'],
  ['en', 'Ferritin fell from 22 to 9 µg/L, by −13 ng/mL.'],
  ['en', 'It was 22 ng/mL in March 2024 and 9 ng/mL now.'],
  ['en', 'White cells: 5.1 × 10^9/L, or 5.1 ×10⁹/L, or 5.1/nl'],
  ['en', 'eGFR 88 mL/min/1.73 m² and HbA1c 5.4%'],
  ['de', 'Vitamin B12 1.250 pg/ml'],
  ['en', 'Vitamin B12 1,250 pg/mL'],
  ['en', 'You noted Prednisolone 5 mg/day.'],
  ['en', 'At 40 years and 64.5 kg, 3 of 24 values stand out. Walk for 30 minutes.'],
])('accepts in %s: %s', (language, text) => {
  expect(citesUnknownMeasurement(text, input, language)).toBe(false);
});

it.each([
  ['en', 'LDL is 160 mg/dL.'],
  ['de', 'TSH liegt bei 46 mU/l'],
  ['de', 'TSH liegt bei 14,6 mIU/L'],
  ['es', 'La TSH es de 4,7 µUI/mL.'],
  ['en', 'TSH is 4.6 mg/dL.'],
  ['en', 'Ferritin (12ng/ml) is low'],
  ['en', 'Ferritin is "12 ng/mL"'],
  ['en', 'Ferritin is 12 ng per mL'],
  ['en', 'The range is 1–4.2 mIU/L.'],
  ['de', 'Ferritin fiel von 80 auf 9 ng/ml.'],
  ['de', 'Leukozyten 15,1 /nl'],
  ['en', 'White cells: 15.1 x10^9/L'],
  ['en', 'MCV is 72 fL, which is low.'],
  ['es', 'La HbA1c es del 6,5 por ciento.'],
  ['en', 'Vitamin B12 is 1.250 pg/mL.'],
  ['en', 'Take 2000 IU/day.'],
])('rejects in %s: %s', (language, text) => {
  expect(citesUnknownMeasurement(text, input, language)).toBe(true);
});
