import {
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { createTranslate } from '../../../i18n/translate';
import { describeEdit, describeRejection } from '../describeEdit';

const wording = {
  t: createTranslate('en'),
  language: 'en',
  formatDate: (date) => date,
  getName: (labValueId) => labValueId,
};

function listLines(edit) {
  const { title, fields } = describeEdit(edit, wording);
  return [title, ...fields.map(({ label, value }) => `${label}: ${value}`)];
}

it('lists the results of a draw with comparator and unit', () => {
  const results = [buildResult({ labValueId: 'crp', value: 0.5, comparator: '<', unit: 'mg/L' })];
  const record = buildDraw({ date: '2024-03-01', reason: 'Check-up', fasting: 'no', results });

  expect(listLines({ resource: 'draw', record })).toEqual([
    'Blood draw of 2024-03-01',
    'Reason: Check-up',
    'Fasting: No',
    'crp: <0.5 mg/L',
  ]);
});

it('leaves out the empty fields of a draw', () => {
  const record = buildDraw({ reason: '', fasting: 'unknown', results: [] });

  expect(describeEdit({ resource: 'draw', record }, wording).fields).toEqual([]);
});

it('lists a context entry with its dates', () => {
  const record = buildContextEntry({
    kind: 'weight',
    numberValue: 64.5,
    text: '',
    validFrom: '2024-01-01',
    validTo: '2024-06-30',
  });

  expect(listLines({ resource: 'contextEntry', record })).toEqual([
    'Weight',
    'Entry: 64.5 kg',
    'From: 2024-01-01',
    'Until: 2024-06-30',
  ]);
});

it('lists the definition of a custom value', () => {
  const record = buildCustomLabValue({
    name: 'Lithium',
    unit: 'mmol/L',
    specimen: 'serum',
    low: 0.6,
    high: 1.2,
  });

  expect(listLines({ resource: 'customValue', record })).toEqual([
    'Custom value Lithium',
    'Unit: mmol/L',
    'Specimen: Serum',
    'Range: 0.6–1.2',
  ]);
});

it('lists an override in the catalogue unit', () => {
  const record = buildRangeOverride({ labValueId: 'ferritin', low: 30, high: 200 });

  expect(listLines({ resource: 'override', record })).toEqual([
    'Your own range for ferritin',
    'Range: 30–200 ng/mL',
  ]);
});

it.each([
  [{ birthDate: '1990-02-03' }, 'Birth date: 1990-02-03'],
  [{ sex: 'male' }, 'Biological sex: Male'],
  [{ language: 'es' }, 'Language: Español'],
  [{ theme: 'dark' }, 'Theme: Dark'],
  [{ aiConsent: false }, 'AI features: No'],
  [{ pinnedLabValueIds: ['tsh', 'crp'] }, 'Pinned values: tsh, crp'],
  [{ pinnedLabValueIds: [] }, 'Pinned values: None'],
])('lists only the profile change %j', (changes, expectedLine) => {
  expect(listLines({ resource: 'profile', changes })).toEqual(['Profile', expectedLine]);
});

it.each([
  ['revision_conflict', /changed on another device/],
  ['date_before_birth', /before your birth date/],
  ['invalid_input', /did not accept/],
])('gives the reason for %s', (code, expectedPattern) => {
  expect(describeRejection({ code }, wording)).toMatch(expectedPattern);
});
