import { describe, expect, it } from 'vitest';
import { formatRows, parseObject } from '../../../test/parseText.ts';

describe('FHIR', () => {
  function buildObservation(fields = {}) {
    return {
      resourceType: 'Observation',
      status: 'final',
      category: [{ coding: [{ code: 'LAB' }] }],
      code: { text: 'TSH' },
      effectiveDateTime: '2024-03-04',
      valueQuantity: { value: 2.4, unit: 'mU/l' },
      ...fields,
    };
  }

  it('reads the observations that a report contains', async () => {
    const report = { resourceType: 'DiagnosticReport', contained: [buildObservation()] };

    expect(formatRows(await parseObject(report))).toEqual(['2024-03-04 TSH 2.4 mU/l']);
  });

  it('marks the report date as uncertain', async () => {
    const fields = { effectiveDateTime: undefined, issued: '2024-03-06T10:00:00Z' };

    expect(await parseObject(buildObservation(fields))).toMatchObject({
      rows: [{ drawDate: '2024-03-06' }],
      details: [{ isDateUncertain: true }],
    });
  });

  it.each([
    ['a preliminary status', { status: 'preliminary' }, 'unreadable'],
    ['no category', { category: undefined }, 'unreadable'],
    ['no day', { effectiveDateTime: '2024-03' }, 'unreadable'],
    ['no value', { valueQuantity: undefined }, 'unreadable'],
    ['an unknown comparator', { valueQuantity: { value: 2, comparator: 'ad' } }, 'unreadable'],
    ['a malformed field', { valueQuantity: [] }, 'unreadable'],
    [
      'a coded value',
      { valueQuantity: undefined, valueCodeableConcept: { text: 'Negative' } },
      'text_result',
    ],
  ])('lists an observation with %s', async (_, fields, reason) => {
    expect(await parseObject(buildObservation(fields))).toMatchObject({
      rows: [],
      omittedLines: [{ reason }],
    });
  });

  it('takes no range where several are given', async () => {
    const referenceRange = [{ text: '0.4-4' }, { text: '0.1-2.5' }];

    const { details } = await parseObject(buildObservation({ referenceRange }));

    expect(details[0].printedRange).toBeNull();
  });
});

describe('HealthLog', () => {
  function parseHealthLog(timezone, ...fieldSets) {
    const labResults = fieldSets.map((fields) => ({
      analyte: 'TSH',
      value: 2.4,
      unit: 'mU/l',
      takenAt: '2024-03-04T12:00:00.000Z',
      ...fields,
    }));
    return parseObject({ schemaVersion: '2', accountSettings: { timezone }, labResults });
  }

  it.each([
    ['2024-03-04T00:00:00.000Z', '2024-03-04'],
    ['2024-03-04T00:01:00.000Z', '2024-03-03'],
  ])('dates %s in Los Angeles as %s', async (takenAt, expectedDate) => {
    const { rows } = await parseHealthLog('America/Los_Angeles', { takenAt });

    expect(rows[0].drawDate).toBe(expectedDate);
  });

  it.each([undefined, 'Nowhere/City'])(
    'marks the date in time zone %s as uncertain',
    async (timezone) => {
      const { details } = await parseHealthLog(timezone, { takenAt: '2024-03-04T23:10:00.000Z' });

      expect(details[0].isDateUncertain).toBe(true);
    },
  );

  it('leaves out a deleted result', async () => {
    const parsed = await parseHealthLog(
      'UTC',
      {},
      { value: 24, deletedAt: '2024-03-05T08:00:00Z' },
    );

    expect(formatRows(parsed)).toEqual(['2024-03-04 TSH 2.4 mU/l']);
  });
});
