import { buildCustomLabValue } from '@venula/domain/testing';
import { createCustomValueFormSchema, formatBoundTexts, overrideFormSchema } from '../rangeForms';

function listMessages(schema, values) {
  return schema.safeParse(values).error?.issues.map(({ message }) => message) ?? [];
}

describe('an override', () => {
  it('accepts a minus and a decimal comma', () => {
    expect(overrideFormSchema.parse({ low: '-2,5', high: '2,5' })).toEqual({
      low: -2.5,
      high: 2.5,
    });
  });

  it.each([
    ['', '', 'bound_required'],
    ['5', '5', 'low_not_below_high'],
    ['1,2,3', '9', 'invalid_number'],
    ['200', '1.100', 'ambiguous_bound'],
  ])('refuses the bounds "%s" and "%s" as %s', (low, high, expectedMessage) => {
    expect(listMessages(overrideFormSchema, { low, high })).toEqual([expectedMessage]);
  });

  it('prefills a bound of zero and leaves an open bound empty', () => {
    expect(formatBoundTexts({ low: 0, high: null }, 'de')).toEqual({ low: '0', high: '' });
  });
});

describe('a custom value', () => {
  const schema = createCustomValueFormSchema(
    [buildCustomLabValue({ name: 'Zonulin', unit: 'ng/mL' })],
    'duplicate',
  );
  const values = { name: 'Lithium', unit: '', specimen: 'serum', low: '', high: '' };

  it('needs neither a unit nor a range', () => {
    expect(schema.parse(values)).toEqual({ ...values, low: null, high: null });
  });

  it('refuses the name and unit of another in any spelling', () => {
    expect(listMessages(schema, { ...values, name: 'zonulin ', unit: 'µg/l' })).toEqual([
      'duplicate',
    ]);
  });
});
