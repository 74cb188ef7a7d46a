import { buildResult } from '@venula/domain/testing';
import { buildTypedEntry } from '../../../../test/buildTypedEntry';
import { findEntryWarning } from '../entryWarning';
import { createEntry } from '../valueEntry';

it('warns about an implausible number', () => {
  expect(findEntryWarning(buildTypedEntry('haemoglobin', '114'))).toEqual({
    code: 'implausible_value',
  });
});

it('judges plausibility in the chosen unit', () => {
  expect(findEntryWarning(buildTypedEntry('haemoglobin', '114', 'g/L'))).toBeNull();
});

it('does not warn about a stored number again', () => {
  const result = buildResult({ labValueId: 'haemoglobin', value: 114, unit: 'g/dL' });

  expect(findEntryWarning(createEntry(result, 'en'))).toBeNull();
});

it.each([
  ['leukocytes', '6.400', '/µL', 6400],
  ['platelets', '250,000', '/µL', 250_000],
  ['ferritin', '1.200', 'ng/mL', 1200],
])('offers the whole number for %s typed as %s %s', (labValueId, text, unit, value) => {
  expect(findEntryWarning(buildTypedEntry(labValueId, text, unit))).toMatchObject({
    code: 'ambiguous_number',
    grouped: { value },
  });
});

it('accepts three decimal places where the whole number is impossible', () => {
  expect(findEntryWarning(buildTypedEntry('urine-specific-gravity', '1.025'))).toBeNull();
});
