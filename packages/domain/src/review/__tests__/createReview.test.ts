import { describe, expect, it } from 'vitest';
import { buildCustomLabValue } from '../../../test/builders.ts';
import { buildReview, listLines } from '../../../test/reviewSetup.ts';

const ZONULIN = { rawName: 'Zonulin', proposedLabValueId: null };

describe('groups', () => {
  it('makes one group for each date, newest first', () => {
    const review = buildReview([{ drawDate: '2024-01-02' }, {}, { drawDate: '2024-01-02' }]);

    expect(review.groups.map(({ date, lines }) => [date, lines.length])).toEqual([
      ['2025-06-15', 1],
      ['2024-01-02', 2],
    ]);
  });

  it('puts lines without a date first, and asks for one', () => {
    const review = buildReview([{}, { drawDate: null, warnings: [{ code: 'missing_date' }] }]);

    expect(review.groups).toMatchObject([
      {
        date: null,
        dateOptions: [],
        dateWarningCode: 'missing_date',
        lines: [{ warningCodes: [] }],
      },
      { dateWarningCode: null },
    ]);
  });

  it('offers both readings of an ambiguous date and proposes neither', () => {
    const dates = { drawDate: '2025-03-04', alternativeDrawDate: '2025-04-03' };

    const [group] = buildReview([{ ...dates, warnings: [{ code: 'ambiguous_date' }] }]).groups;

    expect(group).toMatchObject({
      date: null,
      dateOptions: ['2025-03-04', '2025-04-03'],
      dateWarningCode: 'ambiguous_date',
      lines: [{ warningCodes: [] }],
    });
  });

  it('moves a date warning from the line to its group', () => {
    const warnings = [{ code: 'uncertain_date' }, { code: 'uncertain_value' }];

    const [group] = buildReview([{ warnings }]).groups;

    expect(group.dateWarningCode).toBe('uncertain_date');
    expect(group.lines[0].warningCodes).toEqual(['uncertain_value']);
  });

  it('gives a group no warning for a doubtful number', () => {
    const [group] = buildReview([{ warnings: [{ code: 'uncertain_value' }] }]).groups;

    expect(group.dateWarningCode).toBeNull();
  });
});

describe('custom values', () => {
  it('matches a custom value by name, whatever its case, spacing and unit spelling', () => {
    const customValue = buildCustomLabValue({ name: 'Zonulin im Serum' });
    const candidate = { ...ZONULIN, rawName: ' ZONULIN  im serum', unit: 'µg/l' };

    const [line] = listLines(buildReview([candidate], [customValue]));

    expect(line).toMatchObject({ measuredId: customValue.id, warningCodes: [] });
  });

  it('leaves a line of another name unmatched', () => {
    const [line] = listLines(buildReview([ZONULIN], [buildCustomLabValue({ name: 'Other' })]));

    expect(line.measuredId).toBeNull();
  });

  it('prefers the custom value that has the unit of the line', () => {
    const customValues = [buildCustomLabValue(), buildCustomLabValue({ unit: '%' })];

    const [line] = listLines(buildReview([ZONULIN], customValues));

    expect(line).toMatchObject({ measuredId: customValues[0].id, warningCodes: [] });
  });

  it('marks a match with a custom value of another unit as uncertain', () => {
    const customValue = buildCustomLabValue({ unit: '%' });

    const [line] = listLines(buildReview([ZONULIN], [customValue]));

    expect(line).toMatchObject({ measuredId: customValue.id, warningCodes: ['uncertain_match'] });
  });

  it('replaces an uncertain proposal with a custom value and keeps the other warnings', () => {
    const customValue = buildCustomLabValue({ name: 'Ferritin' });
    const warnings = [{ code: 'uncertain_match' }, { code: 'uncertain_value' }];

    const [line] = listLines(buildReview([{ warnings }], [customValue]));

    expect(line).toMatchObject({ measuredId: customValue.id, warningCodes: ['uncertain_value'] });
  });

  it('warns where a name fits both the catalogue and a custom value', () => {
    const [line] = listLines(buildReview([{}], [buildCustomLabValue({ name: 'Ferritin' })]));

    expect(line.warningCodes).toEqual(['uncertain_match']);
  });

  it('keeps a proposal over a custom value of another unit', () => {
    const customValue = buildCustomLabValue({ name: 'Ferritin', unit: '%' });

    expect(listLines(buildReview([{}], [customValue]))[0].measuredId).toBe('ferritin');
  });
});

describe('limits', () => {
  it('shortens the raw text to what can be stored', () => {
    const [line] = listLines(buildReview([{ rawText: `\0${'a'.repeat(600)}` }]));

    expect(line.result.rawText).toBe('a'.repeat(500));
  });

  it('drops a printed range that cannot be stored', () => {
    const printedRange = { low: 1, high: 1e20, unit: 'ng/mL' };

    expect(listLines(buildReview([{ printedRange }]))[0].result.printedRange).toBeNull();
  });
});
