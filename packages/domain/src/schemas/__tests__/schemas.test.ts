import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '../../../test/builders.ts';
import {
  contextEntryCreationSchema,
  customLabValueCreationSchema,
  drawCreationSchema,
  drawSetSchema,
  drawUpdateSchema,
  emailSchema,
  isoDateSchema,
  mailCodeSchema,
  profileUpdateSchema,
  rangeOverrideCreationSchema,
  resultCreationSchema,
} from '../../index.ts';

function listIssues(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return issues.map(
    ({ path, code, message }) => `${path.join('.')}: ${code === 'custom' ? message : code}`,
  );
}

describe('isoDateSchema', () => {
  it.each(['2023-02-29', '1899-12-31', '0219-01-01', '2024-3-4', '2024-03-04T00:00:00Z'])(
    'rejects %s',
    (text) => {
      expect(isoDateSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('resultCreationSchema', () => {
  it('fills omitted nullable fields with null', () => {
    const expected = buildResult();
    const { id, labValueId, value, unit } = expected;

    expect(resultCreationSchema.parse({ id, labValueId, value, unit })).toEqual(expected);
  });

  it.each([
    [{ labValueId: null }, 'labValueId: one_lab_value_required'],
    [{ customLabValueId: randomUUID() }, 'labValueId: one_lab_value_required'],
    [{ labValueId: 'ferritin!' }, 'labValueId: invalid_format'],
    [{ labValueId: '!ferritin' }, 'labValueId: invalid_format'],
    [{ originalValue: 5 }, 'originalUnit: original_incomplete'],
    [{ value: Infinity }, 'value: invalid_type'],
    [{ value: -1e16 }, 'value: too_small'],
    [{ unit: 'mg\0' }, 'unit: invalid_character'],
  ])('rejects %j', (fields, expectedIssue) => {
    expect(listIssues(resultCreationSchema, buildResult(fields))).toEqual([expectedIssue]);
  });
});

describe('draw schemas', () => {
  it('limits the reason to 200 characters', () => {
    expect(listIssues(drawCreationSchema, buildDraw({ reason: 'x'.repeat(201) }))).toEqual([
      'reason: too_big',
    ]);
  });

  it('rejects two results with one id', () => {
    const result = buildResult();

    expect(listIssues(drawCreationSchema, buildDraw({ results: [result, result] }))).toEqual([
      'results: duplicate_id',
    ]);
  });

  it('rejects an update that omits a field of a result', () => {
    const draw = buildDraw({
      baseRevisionId: randomUUID(),
      results: [buildResult({ rawText: undefined })],
    });

    expect(listIssues(drawUpdateSchema, draw)).toEqual(['results.0.rawText: invalid_type']);
  });

  it('takes an omitted list of a draw set as empty', () => {
    expect(drawSetSchema.parse({})).toEqual({
      customValues: [],
      draws: [],
      appendedResults: [],
      overrides: [],
      contextEntries: [],
    });
  });
});

describe('rangeOverrideCreationSchema', () => {
  it.each([
    [null, null, ['low: bound_required']],
    [5, 5, ['high: low_not_below_high']],
    [40, null, []],
    [null, -1, []],
  ])('judges the bounds %s and %s', (low, high, expectedIssues) => {
    expect(listIssues(rangeOverrideCreationSchema, buildRangeOverride({ low, high }))).toEqual(
      expectedIssues,
    );
  });
});

describe('customLabValueCreationSchema', () => {
  it('accepts a value without a range', () => {
    expect(
      listIssues(customLabValueCreationSchema, buildCustomLabValue({ high: undefined })),
    ).toEqual([]);
  });

  it('rejects a blank name', () => {
    expect(listIssues(customLabValueCreationSchema, buildCustomLabValue({ name: ' ' }))).toEqual([
      'name: too_small',
    ]);
  });
});

describe('contextEntryCreationSchema', () => {
  it.each([
    [{ validFrom: '2021-01-02', validTo: '2021-01-01' }, ['validTo: end_before_start']],
    [{ validFrom: '2021-01-01', validTo: '2021-01-01' }, []],
    [{ kind: 'weight', text: '' }, ['numberValue: weight_required']],
    [{ kind: 'weight', text: '', numberValue: 64.5 }, []],
    [{ kind: 'medication', text: ' ' }, ['text: text_required']],
  ])('judges %j', (fields, expectedIssues) => {
    expect(listIssues(contextEntryCreationSchema, buildContextEntry(fields))).toEqual(
      expectedIssues,
    );
  });
});

describe('profileUpdateSchema', () => {
  it('adds no field that the request omitted', () => {
    expect(profileUpdateSchema.parse({ theme: 'dark' })).toEqual({ theme: 'dark' });
  });
});

describe('authentication schemas', () => {
  it('trims and lower-cases an e-mail address', () => {
    expect(emailSchema.parse(' Patient@Example.org ')).toBe('patient@example.org');
  });

  it.each([
    [' 01234567 ', true],
    ['0123456', false],
    ['x1234567', false],
    ['0123456x', false],
  ])('judges the mail code "%s"', (code, expected) => {
    expect(mailCodeSchema.safeParse(code).success).toBe(expected);
  });
});
