import { findLabValue } from '@venula/catalogue';
import { getUnitOptions } from '../unitOptions';

it('lists the catalogue unit, then the convertible ones', () => {
  expect(getUnitOptions(findLabValue('haemoglobin'))).toEqual([
    { unit: 'g/dL', relation: 'standard' },
    { unit: 'mmol/L', relation: 'convertible' },
    { unit: 'g/L', relation: 'convertible' },
  ]);
});

it('marks another spelling as equivalent', () => {
  expect(getUnitOptions(findLabValue('ferritin'))).toContainEqual({
    unit: 'µg/L',
    relation: 'equivalent',
  });
});
