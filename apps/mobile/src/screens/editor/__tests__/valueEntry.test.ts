import { buildResult } from '@venula/domain/testing';
import { buildTypedEntry } from '../../../../test/buildTypedEntry';
import { createEntry, createRepeatedEntries, readEntry } from '../valueEntry';

const CONVERTED_RESULT = buildResult({
  labValueId: 'vitamin-d',
  value: 30,
  rawText: 'Vitamin D 75 nmol/l 50-125',
  printedRange: { low: 50, high: 125, unit: 'nmol/L' },
  originalValue: 75,
  originalUnit: 'nmol/L',
});

function editConvertedResult(changes) {
  return readEntry({ ...createEntry(CONVERTED_RESULT, 'en'), ...changes });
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

  it('applies a corrected unit to the range that was printed in the misread one', () => {
    const printedRange = { low: 12, high: 16, unit: 'g/L' };
    const result = buildResult({ labValueId: 'haemoglobin', value: 13, unit: 'g/L', printedRange });

    const correctedResult = readEntry({ ...createEntry(result, 'en'), unit: 'g/dL' });

    expect(correctedResult.printedRange).toEqual({ low: 12, high: 16, unit: 'g/dL' });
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
