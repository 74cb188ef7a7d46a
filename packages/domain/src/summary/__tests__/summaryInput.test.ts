import { describe, expect, it } from 'vitest';
import {
  buildAccountSnapshot,
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildLabValueDefinition,
  buildProfile,
  buildRangeOverride,
  buildRangeRule,
  buildResult,
} from '../../../test/builders.ts';
import { evaluateRecord } from '../../record/evaluateRecord.ts';
import { getSummaryFingerprint } from '../summaryFingerprint.ts';
import { buildSummaryInput } from '../summaryInput.ts';

const definitions = [
  buildLabValueDefinition(),
  buildLabValueDefinition({
    id: 'tsh',
    unit: 'mIU/L',
    rangeRules: [buildRangeRule({ low: 0.27, high: 4.2 })],
  }),
];

function buildInput(draw, fields = {}) {
  const snapshot = buildAccountSnapshot({ draws: [draw], ...fields });
  const record = evaluateRecord(snapshot, (id) => definitions.find((d) => d.id === id) ?? null);
  return buildSummaryInput(snapshot, record, draw.id);
}

function buildDrawOn(date, ...resultFields) {
  return buildDraw({ date, results: resultFields.map((fields) => buildResult(fields)) });
}

function buildWeight(numberValue, validFrom) {
  return buildContextEntry({ kind: 'weight', text: '', numberValue, validFrom });
}

describe('buildSummaryInput', () => {
  it('holds the date, fasting, age, sex and each value with its range and verdict', () => {
    const draw = buildDraw({ fasting: 'yes', results: [buildResult({ value: 9 })] });

    expect(buildInput(draw)).toEqual({
      drawDate: '2025-06-15',
      fasting: 'yes',
      ageYears: 40,
      sex: 'female',
      values: [
        {
          labValueId: 'ferritin',
          customName: null,
          value: 9,
          comparator: null,
          unit: 'ng/mL',
          range: { low: 15, high: 150, origin: 'catalogue' },
          verdict: 'low',
          change: null,
        },
      ],
      context: [],
    });
  });

  it('returns null for a draw that the record lacks', () => {
    expect(buildInput(buildDraw(), { draws: [buildDraw()] })).toBeNull();
  });

  it('has no age and no sex before the profile is set up', () => {
    const profile = buildProfile({ birthDate: null, sex: null });

    expect(buildInput(buildDraw(), { profile })).toMatchObject({ ageYears: null, sex: null });
  });

  it("judges by an override and identifies the range as the user's own", () => {
    const draw = buildDrawOn('2025-06-15', { labValueId: 'tsh', value: 3.1, unit: 'mIU/L' });
    const overrides = [buildRangeOverride({ labValueId: 'tsh', low: 0.5, high: 2.5 })];

    expect(buildInput(draw, { overrides }).values).toMatchObject([
      { verdict: 'high', range: { low: 0.5, high: 2.5, origin: 'override' } },
    ]);
  });

  it('names a custom value', () => {
    const customValues = [buildCustomLabValue({ name: 'Other' }), buildCustomLabValue()];
    const customResult = { labValueId: null, customLabValueId: customValues[1].id };

    expect(
      buildInput(buildDrawOn('2025-06-15', customResult), { customValues }).values,
    ).toMatchObject([{ labValueId: null, customName: 'Zonulin', range: { origin: 'custom' } }]);
  });

  it('gives no range to a result whose unit differs', () => {
    const draw = buildDrawOn('2025-06-15', { unit: 'pmol/L' });

    expect(buildInput(draw).values).toMatchObject([{ verdict: 'unit_differs', range: null }]);
  });

  it('keeps the comparator of a result', () => {
    const draw = buildDrawOn('2025-06-15', { value: 5, comparator: '<' });

    expect(buildInput(draw).values).toMatchObject([{ comparator: '<', verdict: 'low' }]);
  });

  it('measures the change from the preceding result, not from a later one', () => {
    const draw = buildDrawOn('2024-05-01', { value: 40.5 });
    const draws = [buildDrawOn('2025-01-01', {}), draw, buildDrawOn('2023-02-01', { value: 9 })];

    expect(buildInput(draw, { draws }).values[0].change).toEqual({
      previousDate: '2023-02-01',
      previousValue: 9,
      previousVerdict: 'low',
      difference: 31.5,
    });
  });

  it('holds only the context that is valid on the draw date', () => {
    const medication = { kind: 'medication', text: 'Levothyroxine', drugCode: 'H03AA01' };
    const contextEntries = [
      buildContextEntry({ ...medication, validFrom: '2021-01-01', validTo: '2022-12-31' }),
      buildContextEntry({ validFrom: '2021-06-02' }),
    ];

    expect(buildInput(buildDrawOn('2021-06-01', {}), { contextEntries }).context).toEqual([
      { ...medication, weightKg: null },
    ]);
  });

  it('holds only the latest weight', () => {
    const contextEntries = [buildWeight(64.5, '2025-01-01'), buildWeight(70, '2024-01-01')];

    expect(buildInput(buildDraw(), { contextEntries }).context).toMatchObject([{ weightKg: 64.5 }]);
  });

  it.each([
    [64, 65],
    [65, 64],
  ])('selects the same of two weights of one day, stored as %d and %d', (...weights) => {
    const contextEntries = weights.map((weight) => buildWeight(weight, '2025-01-01'));

    expect(buildInput(buildDraw(), { contextEntries }).context).toMatchObject([{ weightKg: 65 }]);
  });

  it('holds no e-mail address, record id or birth date', () => {
    const customValues = [buildCustomLabValue()];
    const draw = buildDrawOn('2025-06-15', {
      labValueId: null,
      customLabValueId: customValues[0].id,
    });
    const contextEntries = [buildContextEntry({ kind: 'condition', validFrom: '1985-03-10' })];

    const inputText = JSON.stringify(buildInput(draw, { customValues, contextEntries }));

    expect(inputText).not.toMatch(/@|1985|[0-9a-f]{8}-[0-9a-f]{4}/);
  });

  it('is independent of the order of results and context entries', () => {
    const draw = buildDrawOn('2025-06-15', {}, { labValueId: 'tsh' }, { value: 81 });
    const contextEntries = [buildContextEntry(), buildContextEntry({ text: 'Low salt' })];
    const reversedDraw = { ...draw, results: draw.results.toReversed() };

    expect(buildInput(reversedDraw, { contextEntries: contextEntries.toReversed() })).toEqual(
      buildInput(draw, { contextEntries }),
    );
  });
});

describe('getSummaryFingerprint', () => {
  function getFingerprint(draw, fields) {
    return getSummaryFingerprint(buildInput(draw, fields));
  }

  it('is stable across releases, because stored summaries hold it', () => {
    expect(getFingerprint(buildDraw())).toMatchInlineSnapshot(`"87f58b3d"`);
  });

  it.each([
    ['a number', { results: [buildResult({ value: 81 })] }, {}],
    ['fasting', { fasting: 'no' }, {}],
    ['an override', {}, { overrides: [buildRangeOverride()] }],
    ['the context', {}, { contextEntries: [buildContextEntry()] }],
    ['the sex', {}, { profile: buildProfile({ sex: 'male' }) }],
  ])('changes with %s', (_title, drawFields, fields) => {
    expect(getFingerprint(buildDraw(drawFields), fields)).not.toBe(getFingerprint(buildDraw()));
  });

  it.each([
    ['the reason', { reason: 'Check-up' }, {}],
    ['the language', {}, { profile: buildProfile({ language: 'es' }) }],
    ['later context', {}, { contextEntries: [buildContextEntry({ validFrom: '2026-01-01' })] }],
  ])('does not change with %s', (_title, drawFields, fields) => {
    expect(getFingerprint(buildDraw(drawFields), fields)).toBe(getFingerprint(buildDraw()));
  });
});
