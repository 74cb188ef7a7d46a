import { describe, expect, it } from 'vitest';
import { LONG_HEADER, parseLines, readFixture } from '../../../test/parseText.ts';
import { createImportReview, parseImportFile } from '../../index.ts';
import { MAX_SIMILARITY_SEARCH_COUNT } from '../createMatcher.ts';

async function reviewLines(lines, header = LONG_HEADER) {
  return createImportReview(await parseLines([header, ...lines])).candidates;
}

it('proposes the catalogue value of a name', async () => {
  expect(
    await reviewLines(['2024-03-04;Ferritin;38;ng/mL;15-150'], `${LONG_HEADER};Range`),
  ).toEqual([
    {
      drawDate: '2024-03-04',
      alternativeDrawDate: null,
      rawName: 'Ferritin',
      rawText: '2024-03-04 · Ferritin · 38 · ng/mL',
      value: 38,
      comparator: null,
      unit: 'ng/mL',
      printedRange: { low: 15, high: 150, unit: 'ng/mL' },
      proposedLabValueId: 'ferritin',
      decision: 'accept',
      pageNumber: null,
      warnings: [],
      origin: null,
    },
  ]);
});

it('prefers a LOINC code to the name', async () => {
  const [candidate] = await reviewLines(
    ['2024-03-04;FER-2;38;ng/mL;2276-4'],
    `${LONG_HEADER};LOINC`,
  );

  expect(candidate.proposedLabValueId).toBe('ferritin');
});

it('skips a name that the catalogue lacks', async () => {
  expect(await reviewLines(['2024-03-04;Shoe size;38;'])).toMatchObject([
    { proposedLabValueId: null, decision: 'skip' },
  ]);
});

it('keeps glucose under a urine heading out of the blood history', async () => {
  const lines = ['Glucose;mg/dl;92', 'Urin;;', 'Nitrit;;', 'Glucose;mg/dl;15'];

  const candidates = await reviewLines(lines, 'Parameter;Einheit;04.03.2024');

  expect(candidates.map((candidate) => candidate.proposedLabValueId)).toEqual([
    'glucose',
    'urine-glucose',
  ]);
});

it.each([
  ['uncertain_match', '2024-03-04;Ferritim;38;ng/mL'],
  ['uncertain_unit', '2024-03-04;Ferritin;38;'],
  ['implausible_value', '2024-03-04;Potassium;45;mmol/L'],
])('warns of %s', async (code, line) => {
  expect((await reviewLines([line]))[0].warnings).toContainEqual({ code });
});

it('warns that MediKeep has no collection date', async () => {
  const parsed = await parseImportFile(readFixture('samples/medikeep.json'), 'medikeep.json');

  expect(createImportReview(parsed).candidates[0].warnings).toEqual([{ code: 'uncertain_date' }]);
});

it('keeps two different results of one date and warns on both', async () => {
  const expectedFields = { decision: 'accept', warnings: [{ code: 'conflicting_values' }] };

  expect(await reviewLines(['2024-03-04;CRP;<5;mg/L', '2024-03-04;CRP;5;mg/L'])).toMatchObject([
    expectedFields,
    expectedFields,
  ]);
});

it('skips a repeated row', async () => {
  const candidates = await reviewLines(['2024-03-04;CRP;5;mg/L', '2024-03-04;CRP;5;mg/L']);

  expect(candidates.map((candidate) => candidate.decision)).toEqual(['accept', 'skip']);
});

describe('after too many unknown names', () => {
  async function findLastProposal(name) {
    const unknownLines = Array.from(
      { length: MAX_SIMILARITY_SEARCH_COUNT },
      (_, index) => `2024-03-04;Shoe size ${index};38;`,
    );
    const candidates = await reviewLines([...unknownLines, `2024-03-04;${name};38;ng/mL`]);
    return candidates.at(-1).proposedLabValueId;
  }

  it('searches for no similar name', async () => {
    expect(await findLastProposal('Ferritim')).toBeNull();
  });

  it('still proposes a catalogue name', async () => {
    expect(await findLastProposal('Ferritin')).toBe('ferritin');
  });
});
