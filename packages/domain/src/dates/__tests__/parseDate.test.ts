import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertProperty, isoDateArbitrary } from '../../../test/assertProperty.ts';
import { findDates, inferDateOrder, parseDate, resolveDate } from '../parseDate.ts';

const TODAY = '2027-01-10';

function readDate(text, order = null) {
  const readings = parseDate(text, TODAY);
  return readings && resolveDate(readings, order);
}

describe('parseDate', () => {
  it.each([
    '2024-03-04',
    '2024/3/4',
    '2024.03.04',
    '04.03.2024',
    '4.3.24',
    '4. 3. 2024',
    ' 4  March 2024 ',
    '4th Mar, 2024',
    '04-MAR-24',
    '04MAR2024',
    '4. März 2024',
    '4. Mrz. 2024',
    '4 de marzo de 2024',
    '4 de marzo del 2024',
    'March 4, 2024',
    'Mar. 4th 2024',
    '04.03.2024 07:45',
    '04.03.202407:45',
    '2024-03-0407:45',
    '04.03.2024, 7:45 Uhr',
    '2024-03-04T19:40:00-07:00',
    'March 4, 2024 7:45 PM',
    'March 4, 2024 7:45 a. m.',
    '4.3.2024 7:45h',
  ])('reads "%s"', (text) => {
    expect(readDate(text)).toBe('2024-03-04');
  });

  it.each(['de', 'de-AT', 'en', 'es'])('reads every month name of %s', (locale) => {
    const names = Array.from({ length: 12 }, (_, month) =>
      new Date(2024, month, 15).toLocaleString(locale, { month: 'long' }),
    );

    expect(names.map((name) => Number(readDate(`15 ${name} 2024`).slice(5, 7)))).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12,
    ]);
  });

  it.each([
    ['Jaenner', '01'],
    ['Feber', '02'],
    ['Maerz', '03'],
    ['setiembre', '09'],
  ])('reads the variant %s', (name, month) => {
    expect(readDate(`15 ${name} 2024`)).toBe(`2024-${month}-15`);
  });

  it('gives both readings of a date with slashes', () => {
    expect(parseDate('3/4/2024', TODAY)).toEqual({
      dayFirst: '2024-04-03',
      monthFirst: '2024-03-04',
    });
  });

  it.each([
    ['1.1.27', '2027-01-01'],
    ['1.1.28', '1928-01-01'],
  ])('expands the year of %s to the past', (text, expected) => {
    expect(readDate(text)).toBe(expected);
  });

  it.each([
    ['1.1.1900', '1900-01-01'],
    ['1.1.1899', null],
    ['1.1.2199', '2199-01-01'],
    ['1.1.2200', null],
  ])('limits the year of %s', (text, expected) => {
    expect(readDate(text)).toBe(expected);
  });

  it.each([
    '',
    '31.02.2024',
    '13/13/2024',
    '12.5',
    '3.5-5.1',
    '1.2.345',
    '4 Marker 2024',
    'on 04.03.2024',
    '04.03.2024 fasting',
    '04.03.2024 7:45 fasting',
    '04.03.2024 at 7:45',
    '2024-03-045',
  ])('rejects "%s"', (text) => {
    expect(parseDate(text, TODAY)).toBeNull();
  });

  it('reads back any date in German spelling', () => {
    assertProperty(isoDateArbitrary, (date) => {
      expect(readDate(date.split('-').reverse().join('.'))).toBe(date);
    });
  });
});

describe('findDates', () => {
  it('returns the offsets of each date from left to right', () => {
    const matches = findDates('geb. 1.2.1980 Entnahme 2024-03-04', TODAY);

    expect(matches).toMatchObject([
      { start: 5, end: 13 },
      { start: 23, end: 33 },
    ]);
  });

  it('does not read the end of one date as the start of another', () => {
    expect(findDates('2024-03-04 Mar 2025', TODAY)).toHaveLength(1);
  });

  it('returns only offsets inside any text', () => {
    assertProperty(fc.stringMatching(/^[0-9./ MARde-]{0,30}$/), (text) => {
      expect(
        findDates(text, TODAY).every(({ start, end }) => start < end && end <= text.length),
      ).toBe(true);
    });
  });
});

describe('inferDateOrder', () => {
  it.each([
    [['3/4/2024', '25/4/2024'], 'dayFirst'],
    [['3/4/2024', '4/25/2024'], 'monthFirst'],
    [['3/4/2024', '2024-04-25'], null],
    [['25/4/2024', '4/25/2024'], null],
  ])('infers from %j the order %s', (texts, expected) => {
    expect(inferDateOrder(texts.map((text) => parseDate(text, TODAY)))).toBe(expected);
  });
});

describe('resolveDate', () => {
  it.each([
    ['dayFirst', '2024-04-03'],
    ['monthFirst', '2024-03-04'],
    [null, null],
  ])('resolves 3/4/2024 under the order %s', (order, expected) => {
    expect(readDate('3/4/2024', order)).toBe(expected);
  });

  it('takes the only valid reading whatever the order', () => {
    expect(readDate('4/25/2024', 'dayFirst')).toBe('2024-04-25');
  });
});
