import { expect, it } from 'vitest';
import { selectSeries } from '../series.ts';
import { buildHistory } from './buildRecord.ts';

it('user report 6: leaves a result in another unit off the axis', () => {
  const history = buildHistory({ unit: 'mmol/L' }, { unit: 'ng/mL' }, { unit: 'pmol/L' });

  expect(selectSeries(history)).toEqual({
    unit: 'ng/mL',
    isInDefinitionUnit: true,
    measurements: [history[1]],
  });
});

it("joins spellings of one unit under the lab value's spelling", () => {
  const history = buildHistory({ unit: 'µg/L' }, { unit: 'ng/mL' });

  expect(selectSeries(history)).toMatchObject({ unit: 'ng/mL', measurements: history });
});

it('uses the unit that every result shares', () => {
  const history = buildHistory({ unit: 'pmol/l' }, { unit: 'pmol/L' });

  expect(selectSeries(history)).toEqual({
    unit: 'pmol/L',
    isInDefinitionUnit: false,
    measurements: history,
  });
});

it('uses the latest of several other units', () => {
  const history = buildHistory({ unit: 'U/L' }, { unit: 'U/L' }, { unit: 'pmol/L' });

  expect(selectSeries(history).measurements).toEqual([history[2]]);
});

it('has no series without a measurement', () => {
  expect(selectSeries([])).toBeNull();
});
