import { describe, expect, it } from 'vitest';
import { listResults, listWarnings, parseText } from '../../test/parseText.ts';

const DATE = 'Collected: 14 March 2025';

function listOmittedTexts(page) {
  return parseText(page).omittedLines.map(({ rawText }) => rawText);
}

describe('a name that the table stages leave without a result', () => {
  it('takes the number to its right without a warning if the row has a range', () => {
    const page = `${DATE}\nFerritin     Doing well 63 ng/mL    30 - 400`;

    expect(parseText(page).candidates).toMatchObject([
      { proposedLabValueId: 'ferritin', value: 63, warnings: [] },
    ]);
  });

  it.each([
    'Your ferritin is 63 ng/mL and needs no treatment at all.',
    'Das Ferritin lag bei 63 ng/mL und ist damit ganz in Ordnung.',
  ])('takes the result of "%s" with a warning', (sentence) => {
    expect(parseText(`${DATE}\n${sentence}`).candidates).toMatchObject([
      { proposedLabValueId: 'ferritin', value: 63, warnings: [{ code: 'uncertain_value' }] },
    ]);
  });

  it('takes a number far beneath it with a warning', () => {
    const page = `${DATE}\n\nFerritin\n\n\n\n\n63 ng/mL`;

    expect(listResults(page)).toEqual(['ferritin 63 ng/mL']);
    expect(listWarnings(page)).toEqual(['uncertain_value']);
  });

  it('takes no number in a unit that does not fit', () => {
    expect(listResults('Ferritin     Doing well 63 mmHg')).toEqual([]);
  });

  it('takes no threshold from a sentence', () => {
    expect(listResults('An LDL cholesterol of 190 mg/dL or more needs treatment.')).toEqual([]);
  });

  it('takes a second result from the line of another', () => {
    expect(listResults('Ferritin=63 ng/ml; Kalium=4,1 mmol/l')).toEqual([
      'ferritin 63 ng/ml',
      'potassium 4.1 mmol/l',
    ]);
  });

  it('takes no number after the label of a range', () => {
    expect(listResults('Ferritin     Reference: 400 ng/mL')).toEqual([]);
  });

  it('takes no number from a comment on a result of the table', () => {
    const page = `Ferritin    63 ng/mL    30 - 400\n\nWe aim for a ferritin of 100 ng/mL in the coming months.`;

    expect(listResults(page)).toEqual(['ferritin 63 ng/mL']);
  });
});

describe('omitted lines', () => {
  it('lists a sentence whose number cannot be imported', () => {
    const sentence = 'This time your ferritin is 63 and needs no treatment at all.';

    expect(listOmittedTexts(sentence)).toEqual([sentence]);
  });

  it('does not list a footer with a page number', () => {
    expect(listOmittedTexts('Cascade Health Laboratory      1/2')).toEqual([]);
  });

  it('lists a row whose name is missing', () => {
    expect(listOmittedTexts('          63 ng/mL    30 - 400')).toEqual(['63 ng/mL 30 - 400']);
  });
});
