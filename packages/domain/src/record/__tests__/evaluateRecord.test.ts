import { describe, expect, it } from 'vitest';
import {
  buildAccountSnapshot,
  buildCustomLabValue,
  buildDraw,
  buildLabValueDefinition,
  buildProfile,
  buildRangeOverride,
  buildResult,
} from '../../../test/builders.ts';
import { getMeasuredId } from '../../labValueDefinition.ts';
import { findChange } from '../change.ts';
import { evaluateRecord } from '../evaluateRecord.ts';

const ferritin = buildLabValueDefinition({ conversions: [{ unit: 'AU/mL', factor: 1 }] });

function evaluateSnapshot(fields) {
  return evaluateRecord(buildAccountSnapshot(fields), (id) =>
    id === 'ferritin' ? ferritin : null,
  );
}

function buildDrawOn(date, ...resultFields) {
  return buildDraw({ date, results: resultFields.map((fields) => buildResult(fields)) });
}

function listVerdicts(record) {
  return record.histories.get('ferritin').map(({ verdict }) => verdict);
}

describe('evaluateRecord', () => {
  it('lists draws newest first, whatever the order of entry', () => {
    const record = evaluateSnapshot({
      draws: [buildDrawOn('2022-01-01'), buildDrawOn('2024-01-01'), buildDrawOn('2023-01-01')],
    });

    expect(record.draws.map(({ draw }) => draw.date)).toEqual([
      '2024-01-01',
      '2023-01-01',
      '2022-01-01',
    ]);
  });

  it('orders the draws of one date by creation, then by id', () => {
    const draws = [
      buildDraw({ id: 'b', createdAt: '2026-01-01T08:00:00.000Z' }),
      buildDraw({ id: 'a', createdAt: '2026-01-01T09:00:00.000Z' }),
      buildDraw({ id: 'd', createdAt: '2026-01-01T08:00:00.000Z' }),
      buildDraw({ id: 'c', createdAt: '2026-01-01T08:00:00.000Z' }),
    ];

    expect(evaluateSnapshot({ draws }).draws.map(({ draw }) => draw.id)).toEqual([
      'a',
      'd',
      'c',
      'b',
    ]);
  });

  it('uses the age at each draw date', () => {
    const profile = buildProfile({ birthDate: '2005-01-01' });
    const draws = [buildDrawOn('2022-12-31', {}), buildDrawOn('2023-01-01', {})];

    expect(listVerdicts(evaluateSnapshot({ profile, draws }))).toEqual(['no_range', 'in_range']);
  });

  it('applies an override to every result of the value', () => {
    const draws = [
      buildDrawOn('2022-01-01', { value: 20 }),
      buildDrawOn('2024-01-01', { value: 25 }),
    ];

    expect(
      listVerdicts(evaluateSnapshot({ draws, overrides: [buildRangeOverride({ low: 30 })] })),
    ).toEqual(['low', 'low']);
  });

  it('judges a custom value by its own range', () => {
    const customValue = buildCustomLabValue({ high: 48 });
    const draws = [
      buildDrawOn('2024-01-01', { labValueId: null, customLabValueId: customValue.id, value: 50 }),
    ];

    expect(evaluateSnapshot({ draws, customValues: [customValue] }).draws[0].counts.high).toBe(1);
  });

  it('keeps the result of an unknown lab value visible', () => {
    const draws = [buildDrawOn('2024-01-01', { labValueId: 'added-later' })];

    expect(evaluateSnapshot({ draws }).histories.get('added-later')).toMatchObject([
      { verdict: 'no_range' },
    ]);
  });
});

describe('getMeasuredId', () => {
  it('rejects a result without a lab value', () => {
    expect(() => getMeasuredId(buildResult({ labValueId: null }))).toThrow('labValueId');
  });
});

describe('findChange', () => {
  function findLatestDifference(...resultFields) {
    const draws = resultFields.map((fields, index) => buildDrawOn(`${2020 + index}-01-01`, fields));
    const record = evaluateSnapshot({ draws });
    return findChange(record.draws[0].measurements[0], record)?.difference ?? null;
  }

  it('compares with the latest earlier result', () => {
    expect(findLatestDifference({ value: 99 }, { value: 12.6 }, { value: 11.4 })).toBe(-1.2);
  });

  it('ignores later results', () => {
    const record = evaluateSnapshot({
      draws: [buildDrawOn('2024-01-01', {}), buildDrawOn('2022-01-01', {})],
    });

    expect(findChange(record.draws[1].measurements[0], record)).toBeNull();
  });

  it('ignores a result of the same draw', () => {
    const record = evaluateSnapshot({ draws: [buildDrawOn('2024-01-01', {}, {})] });

    expect(findChange(record.draws[0].measurements[1], record)).toBeNull();
  });

  it('has none for a result with a comparator', () => {
    expect(findLatestDifference({ value: 20 }, { value: 5, comparator: '<' })).toBeNull();
  });

  it('skips an earlier result with a comparator', () => {
    expect(findLatestDifference({ value: 20 }, { value: 5, comparator: '<' }, { value: 30 })).toBe(
      10,
    );
  });

  it.each([
    ['ng/mL', 'pmol/L'],
    ['pmol/L', 'ng/mL'],
  ])('never compares %s with %s', (firstUnit, secondUnit) => {
    expect(findLatestDifference({ unit: firstUnit }, { unit: secondUnit })).toBeNull();
  });

  it.each([
    ['ng/mL', 'AU/mL'],
    ['pmol/L', 'pmol/l'],
  ])('compares %s with %s', (firstUnit, secondUnit) => {
    expect(
      findLatestDifference({ value: 1, unit: firstUnit }, { value: 3, unit: secondUnit }),
    ).toBe(2);
  });
});
