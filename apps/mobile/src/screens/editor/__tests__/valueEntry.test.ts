import { findLabValue } from '@venula/catalogue';
import { buildResult } from '@venula/domain/testing';
import { convertEntry } from '../convertEntry';
import { findEntryDoubt } from '../entryDoubt';
import { getUnitOptions } from '../unitOptions';
import { createBlankEntry, createEntry, createRepeatedEntries, readEntry } from '../valueEntry';

const CONVERTED_RESULT = buildResult({
  labValueId: 'vitamin-d',
  value: 30,
  rawText: 'Vitamin D 75 nmol/l 50-125',
  printedRange: { low: 50, high: 125, unit: 'nmol/L' },
  originalValue: 75,
  originalUnit: 'nmol/L',
});

function buildTypedEntry(labValueId, text, unit = findLabValue(labValueId).unit) {
  return { ...createBlankEntry({ labValueId, customLabValueId: null }, unit), text };
}

function editConvertedResult(changes) {
  return readEntry({ ...createEntry(CONVERTED_RESULT, 'en'), ...changes });
}

function buildRangeInputs(labValueId) {
  return { definition: findLabValue(labValueId), override: null, patient: null };
}

describe('readEntry', () => {
  it.each([
    ['2,45', 2.45, null],
    ['2.45', 2.45, null],
    ['<0,002', 0.002, '<'],
    ['≥90', 90, '>='],
    ['-3,5', -3.5, null],
    ['0', 0, null],
  ])('reads %s', (text, value, comparator) => {
    expect(readEntry(buildTypedEntry('ferritin', text))).toMatchObject({ value, comparator });
  });

  it.each(['', '  ', '<', '1.2.3'])('gives no result for "%s"', (text) => {
    expect(readEntry(buildTypedEntry('ferritin', text))).toBeNull();
  });

  it('keeps every field of an untouched result', () => {
    expect(editConvertedResult({})).toEqual(CONVERTED_RESULT);
  });

  it('keeps an untouched number that has more digits than the field shows', () => {
    const result = buildResult({ value: 0.1 + 0.2 });

    expect(readEntry(createEntry(result, 'de')).value).toBe(result.value);
  });

  it('keeps the original if the same number is typed again', () => {
    expect(editConvertedResult({ text: '30,0' })).toEqual(CONVERTED_RESULT);
  });

  it('keeps the original if only the comparator changes', () => {
    expect(editConvertedResult({ text: '<30' })).toEqual({ ...CONVERTED_RESULT, comparator: '<' });
  });

  it.each([
    ['number', { text: '31' }, { value: 31 }],
    ['unit', { unit: 'mg/L' }, { unit: 'mg/L' }],
  ])('drops only the original if the %s changes', (_field, changes, expectedFields) => {
    expect(editConvertedResult(changes)).toEqual({
      ...CONVERTED_RESULT,
      ...expectedFields,
      originalValue: null,
      originalUnit: null,
    });
  });
});

describe('createRepeatedEntries', () => {
  it('gives a blank entry in the unit that the laboratory printed', () => {
    expect(createRepeatedEntries([CONVERTED_RESULT], [])).toMatchObject([
      { text: '', unit: 'nmol/L' },
    ]);
  });

  it('copies nothing of the earlier result', () => {
    const [entry] = createRepeatedEntries([CONVERTED_RESULT], []);

    expect(readEntry({ ...entry, text: '60' })).toEqual(
      buildResult({
        id: expect.not.stringContaining(CONVERTED_RESULT.id),
        labValueId: 'vitamin-d',
        value: 60,
        unit: 'nmol/L',
      }),
    );
  });

  it('leaves out a lab value that is listed', () => {
    expect(createRepeatedEntries([buildResult()], [buildTypedEntry('ferritin', '')])).toEqual([]);
  });

  it('lists a lab value once that was measured twice', () => {
    expect(createRepeatedEntries([buildResult(), buildResult()], [])).toHaveLength(1);
  });
});

describe('findEntryDoubt', () => {
  it('doubts an implausible number', () => {
    expect(findEntryDoubt(buildTypedEntry('haemoglobin', '114'))).toEqual({ kind: 'implausible' });
  });

  it('judges plausibility in the chosen unit', () => {
    expect(findEntryDoubt(buildTypedEntry('haemoglobin', '114', 'g/L'))).toBeNull();
  });

  it('does not doubt a stored number again', () => {
    const result = buildResult({ labValueId: 'haemoglobin', value: 114, unit: 'g/dL' });

    expect(findEntryDoubt(createEntry(result, 'en'))).toBeNull();
  });

  it.each([
    ['leukocytes', '6.400', '/µL', 6400],
    ['platelets', '250,000', '/µL', 250_000],
    ['ferritin', '1.200', 'ng/mL', 1200],
  ])('offers the whole number for %s typed as %s %s', (labValueId, text, unit, value) => {
    expect(findEntryDoubt(buildTypedEntry(labValueId, text, unit))).toMatchObject({
      kind: 'digitGroup',
      grouped: { value },
    });
  });

  it('accepts three decimal places where the whole number is impossible', () => {
    expect(findEntryDoubt(buildTypedEntry('urine-specific-gravity', '1.025'))).toBeNull();
  });
});

describe('convertEntry', () => {
  it('converts and keeps the typed number as the original', () => {
    const entry = buildTypedEntry('vitamin-d', '75', 'nmol/L');

    expect(readEntry(convertEntry(entry, buildRangeInputs('vitamin-d'), 'en'))).toMatchObject({
      value: 30,
      unit: 'ng/mL',
      originalValue: 75,
      originalUnit: 'nmol/L',
    });
  });

  it('does not convert a doubtful number', () => {
    const entry = buildTypedEntry('leukocytes', '6.400', '/µL');

    expect(convertEntry(entry, buildRangeInputs('leukocytes'), 'en')).toBeNull();
  });
});

describe('getUnitOptions', () => {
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
});
