import { expect, it } from 'vitest';
import { convertMeasurements } from '../convertMeasurements.ts';
import { buildHistory, buildRecord } from './buildRecord.ts';

it('converts several results of one draw in one edit and keeps the others', () => {
  const { draws, histories } = buildRecord([
    '2024-01-01',
    { value: 100, unit: 'pmol/L' },
    { labValueId: 'iron', value: 7, unit: 'pmol/L' },
    { value: 60, unit: 'pmol/L' },
  ]);

  expect(convertMeasurements(histories.get('ferritin'))).toMatchObject([
    {
      original: draws[0].draw,
      results: [
        { value: 50, unit: 'ng/mL', originalValue: 100 },
        { value: 7, unit: 'pmol/L' },
        { value: 30, unit: 'ng/mL', originalValue: 60 },
      ],
    },
  ]);
});

it('changes no draw without an exact conversion', () => {
  expect(convertMeasurements(buildHistory({ unit: 'U/L' }, { unit: 'ng/mL' }))).toEqual([]);
});
