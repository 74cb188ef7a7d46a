import { findLabValue } from '@venula/catalogue';
import { buildTypedEntry } from '../../../../test/buildTypedEntry';
import { convertEntry } from '../convertEntry';
import { readEntry } from '../valueEntry';

function buildRangeInputs(labValueId) {
  return { definition: findLabValue(labValueId), override: null, patient: null };
}

it('converts and keeps the typed number as the original', () => {
  const entry = buildTypedEntry('vitamin-d', '75', 'nmol/L');

  expect(readEntry(convertEntry(entry, buildRangeInputs('vitamin-d'), 'en'))).toMatchObject({
    value: 30,
    unit: 'ng/mL',
    originalValue: 75,
    originalUnit: 'nmol/L',
  });
});

it('does not convert a number with a warning', () => {
  const entry = buildTypedEntry('leukocytes', '6.400', '/µL');

  expect(convertEntry(entry, buildRangeInputs('leukocytes'), 'en')).toBeNull();
});
