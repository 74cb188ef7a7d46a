import { findLabValue } from '@venula/catalogue';
import { evaluateRecord } from '@venula/domain';
import {
  buildAccountSnapshot,
  buildContextEntry,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { createLocalization } from '../../../../i18n/localization';
import { createTranslate } from '../../../../i18n/translate';
import { createDrawDocument } from '../createDrawDocument';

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

it('says that an earlier result has no unit, so that it is not read in the current one', () => {
  const draws = [
    buildDraw(),
    buildDraw({ date: '2024-01-01', results: [buildResult({ value: 71, unit: '' })] }),
  ];

  expect(createDocument({ draws })).toContain('71 (No unit)');
});
