import { findLabValue } from '@venula/catalogue';
import { evaluateRecord } from '@venula/domain';
import {
  buildAccountSnapshot,
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { formatDate } from '../../../i18n/formatDate';
import { createTranslate } from '../../../i18n/translate';
import { describeCounts } from '../describeCounts';
import { createDrawListItems } from '../drawListItems';
import { groupByCategory } from '../groupByCategory';
import { createDrawDocument } from '../pdf/createDrawDocument';

function createLocalization(language = 'en') {
  return {
    language,
    t: createTranslate(language),
    formatDate: (date, style) => formatDate(date, style, language),
  };
}

function evaluateDraws(fields) {
  return evaluateRecord(buildAccountSnapshot(fields), findLabValue).draws;
}

describe('createDrawListItems', () => {
  it('starts a group at each year', () => {
    const draws = ['2025-11-01', '2025-01-01', '2024-12-31'].map((date) => buildDraw({ date }));

    expect(createDrawListItems(evaluateDraws({ draws }))).toMatchObject([
      { year: 2025 },
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
      { year: 2024 },
      { isFirst: true, isLast: true },
    ]);
  });
});

describe('describeCounts', () => {
  it.each([
    [{ inRange: 3 }, ['All in range']],
    [{ inRange: 3, notAssessed: 2 }, ['2 not assessed']],
    [{ inRange: 3, low: 2, high: 1 }, ['2 low', '1 high']],
    [{}, []],
  ])('words %j as %j', (fields, expectedLabels) => {
    const counts = { low: 0, inRange: 0, high: 0, notAssessed: 0, ...fields };

    expect(describeCounts(counts, createTranslate('en')).map(({ label }) => label)).toEqual(
      expectedLabels,
    );
  });
});

describe('groupByCategory', () => {
  it('follows the catalogue and puts custom values last', () => {
    const customValue = buildCustomLabValue();
    const results = [
      buildResult({ labValueId: null, customLabValueId: customValue.id }),
      ...['platelets', 'tsh', 'haemoglobin'].map((labValueId) => buildResult({ labValueId })),
    ];
    const [{ measurements }] = evaluateDraws({
      draws: [buildDraw({ results })],
      customValues: [customValue],
    });

    const groups = groupByCategory(measurements, createLocalization());

    expect(
      groups.map((group) => [
        group.title,
        group.measurements.map(({ definition }) => definition.id),
      ]),
    ).toEqual([
      ['Blood count', ['haemoglobin', 'platelets']],
      ['Thyroid', ['tsh']],
      ['Custom values', [customValue.id]],
    ]);
  });
});

describe('createDrawDocument', () => {
  /** Creates the document of the first of `fields.draws`. */
  function createDocument(fields, { language = 'en', getName = (id) => id } = {}) {
    const snapshot = buildAccountSnapshot({ draws: [buildDraw()], ...fields });
    const record = evaluateRecord(snapshot, findLabValue);
    const evaluatedDraw = record.draws.find(({ draw }) => draw === snapshot.draws[0]);
    const localization = createLocalization(language);
    return createDrawDocument(evaluatedDraw, {
      snapshot,
      record,
      getName,
      localization,
      today: '2027-01-10',
    });
  }

  it('states the sex and the age on the date of the draw', () => {
    expect(createDocument({ draws: [buildDraw({ date: '2020-03-09' })] })).toContain(
      'Female, 34 years',
    );
  });

  it('gives a verdict as symbol and text', () => {
    const draws = [buildDraw({ results: [buildResult({ value: 5 })] })];

    expect(createDocument({ draws })).toContain('▼&nbsp;Low');
  });

  it('marks a range that the patient set', () => {
    expect(createDocument({ overrides: [buildRangeOverride()] })).toMatch(
      /30–200 ng\/mL.*Range set by the patient/s,
    );
  });

  it('lists an earlier result with its differing unit, and no later result', () => {
    const draws = [
      buildDraw(),
      buildDraw({ date: '2024-01-01', results: [buildResult({ value: 71, unit: 'pmol/L' })] }),
      buildDraw({ date: '2026-01-01', results: [buildResult({ value: 72 })] }),
    ];

    expect(createDocument({ draws }).match(/(?<=<span>)7\d[^<]*/g)).toEqual(['71 pmol/L']);
  });

  it('includes only the context that was valid on the date', () => {
    const contextEntries = [
      buildContextEntry({ text: 'Vegan' }),
      buildContextEntry({ text: 'Keto', validTo: '2021-01-01' }),
    ];

    expect(createDocument({ contextEntries }).match(/Vegan|Keto/g)).toEqual(['Vegan']);
  });

  it('escapes every text of the user', () => {
    const text = '<img src=x>';
    const result = buildResult({
      unit: text,
      originalValue: 1,
      originalUnit: text,
      printedRange: { low: 1, high: 2, unit: text },
    });

    const source = createDocument(
      {
        draws: [buildDraw({ reason: text, results: [result] })],
        contextEntries: [buildContextEntry({ text })],
      },
      { getName: () => text },
    );

    expect(source).not.toContain('<img');
    expect(source.match(/&#60;img src=x&#62;/g)).toHaveLength(6);
  });

  it('ends with the disclaimer in the language of the user', () => {
    expect(createDocument({}, { language: 'de' })).toContain(
      createTranslate('de')('common.disclaimer'),
    );
  });
});
