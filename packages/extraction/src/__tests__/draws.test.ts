import { describe, expect, it } from 'vitest';
import { listDatedResults, listWarnings, parseText } from '../../test/parseText.ts';

describe('dates as columns', () => {
  it('assigns results by position where cells are empty', () => {
    expect(
      listDatedResults(`
        Parameter   Einheit   05.10.23   19.01.24   01.10.24
        Ferritin    ng/ml           41                    63
        TSH         mU/l             -       2,38          -`),
    ).toEqual(['2023-10-05 ferritin 41', '2024-10-01 ferritin 63', '2024-01-19 tsh 2.38']);
  });

  it('matches right-aligned results to left-aligned dates', () => {
    expect(
      listDatedResults(`
        Parameter   Einheit   05.10.23      19.01.24
        Ferritin    ng/ml               41            63`),
    ).toEqual(['2023-10-05 ferritin 41', '2024-01-19 ferritin 63']);
  });

  it('does not read two results with a flag between them as a range', () => {
    expect(
      listDatedResults(`
        Parameter   Einheit   05.10.23  19.01.24
        Kalium      mmol/l       3,2 -     3,6`),
    ).toEqual(['2023-10-05 potassium 3.2', '2024-01-19 potassium 3.6']);
  });

  it('prefers the row of collection dates to that of receipt dates', () => {
    expect(
      listDatedResults(`
        Auftragsnummer        100231     100877
        Eingang               06.10.23   20.01.24
        Entnahme              05.10.23   19.01.24
        Uhrzeit               08:15      07:40
        Ferritin    ng/ml     41         63`),
    ).toEqual(['2023-10-05 ferritin 41', '2024-01-19 ferritin 63']);
  });

  it('gives each draw its own unit and range', () => {
    const { candidates } = parseText(`
                  19.01.2024              05.10.2023
      Glucose     92   mg/dl   70-100     5,3   mmol/l   3,9-5,6`);

    expect(candidates.map(({ printedRange }) => printedRange)).toEqual([
      { low: 70, high: 100, unit: 'mg/dl' },
      { low: 3.9, high: 5.6, unit: 'mmol/l' },
    ]);
  });

  it('joins dates whose year wraps', () => {
    expect(
      listDatedResults(`
        Parameter   Einheit   05.10.   19.01.
                              2023     2024
        Ferritin    ng/ml     41       63`),
    ).toEqual(['2023-10-05 ferritin 41', '2024-01-19 ferritin 63']);
  });

  it('continues the columns on a page without a header', () => {
    const firstPage = 'Parameter   Einheit   05.10.23   19.01.24\nFerritin    ng/ml     41';

    expect(listDatedResults(firstPage, 'TSH         mU/l                 2,38')).toEqual([
      '2023-10-05 ferritin 41',
      '2024-01-19 tsh 2.38',
    ]);
  });

  it('does not take the dates of one draw for columns', () => {
    expect(
      listDatedResults(`
        Name         Entnahme     Eingang
        Muster       04.03.2025   05.03.2025
        Ferritin     ng/ml        41`),
    ).toEqual(['2025-03-04 ferritin 41']);
  });

  it('takes the unit of a history appendix from the current result', () => {
    const report = 'Collected: 04/17/2026\nFerritin   91   ng/mL   30-400';
    const history = 'Test Name   10/23/2024   03/14/2025\nFerritin    88           70';

    expect(listWarnings(report, history)).toEqual([]);
  });
});

describe('dates as rows', () => {
  it('reads a table with lab values as columns', () => {
    expect(
      listDatedResults(`
        Datum        Ferritin (ng/ml)   TSH (mU/l)
        05.10.2023   41                 1,9
        19.01.2024   63                 2,4`),
    ).toEqual([
      '2023-10-05 ferritin 41',
      '2024-01-19 ferritin 63',
      '2023-10-05 tsh 1.9',
      '2024-01-19 tsh 2.4',
    ]);
  });

  it('carries the date of a list over the rows that omit it', () => {
    expect(
      listDatedResults(`
        Datum        Test       Wert   Einheit
        05.10.2023   Ferritin   41     ng/ml
                     TSH        1,9    mU/l
        19.01.2024   Ferritin   63     ng/ml`),
    ).toEqual(['2023-10-05 ferritin 41', '2023-10-05 tsh 1.9', '2024-01-19 ferritin 63']);
  });

  it('reads consecutive draws whose titles contain a date', () => {
    expect(
      listDatedResults(`
        Control 05/10/2023
        Ferritina   41   ng/ml
        Control 19/01/2024
        Ferritina   63   ng/ml`),
    ).toEqual(['2023-10-05 ferritin 41', '2024-01-19 ferritin 63']);
  });

  it('starts another draw at a distant date of receipt', () => {
    expect(
      listDatedResults(`
        Entnahme: 05.10.2023
        Ferritin   41    ng/ml
        Eingang: 19.01.2024
        TSH        1,9   mU/l`),
    ).toEqual(['2023-10-05 ferritin 41', '2024-01-19 tsh 1.9']);
  });

  it('reads the history beneath a name', () => {
    expect(
      listDatedResults(`
        Ferritin
        05.10.2023   41 ng/ml
        19.01.2024   63 ng/ml`),
    ).toEqual(['2023-10-05 ferritin 41', '2024-01-19 ferritin 63']);
  });

  it('reads consecutive draws under bare dates', () => {
    expect(
      listDatedResults(`
        14 Jan 2026   Renal profile
          Serum sodium level 143 mmol/L
        Filed 16 Jan 2026
        27 Aug 2025   Renal profile
          Serum sodium level 139 mmol/L`),
    ).toEqual(['2026-01-14 sodium 143', '2025-08-27 sodium 139']);
  });

  it('changes the date with each panel', () => {
    expect(
      listDatedResults(`
        Collected: 04/17/2026
        GLUCOSE   88    65-99 mg/dL
        Collected: 04/18/2026
        TSH       1.6   0.4-4.5 mIU/L`),
    ).toEqual(['2026-04-17 glucose 88', '2026-04-18 tsh 1.6']);
  });

  it('applies a date in the footer of a panel to the results above', () => {
    expect(
      listDatedResults(`
        GLUCOSE   88    65-99 mg/dL
        Specimen collected: 04/17/2026
        TSH       1.6   0.4-4.5 mIU/L
        Specimen collected: 04/18/2026`),
    ).toEqual(['2026-04-17 glucose 88', '2026-04-18 tsh 1.6']);
  });

  it('applies the date above a panel of cards to its results', () => {
    expect(
      listDatedResults(`
        Collected on Mar 06, 2025
        Sodium
        Normal range: 136 - 145 mmol/L
              138
        Collected on Mar 10, 2025
        Potassium
        Normal range: 3.5 - 5.1 mmol/L
              4.1`),
    ).toEqual(['2025-03-06 sodium 138', '2025-03-10 potassium 4.1']);
  });
});

describe('previous results', () => {
  it.each([
    'Ferritin   63   ng/ml   30 - 400   41 (05.10.23)',
    'Ferritin   63   ng/ml   30 - 400   05.10.23   41',
    'Ferritin   63   ng/ml   30 - 400\nImmunoassay\n           Vorwert: 41 (05.10.23)',
    'Ferritin   63   ng/ml   30 - 400   (05.10.23: 41)',
    'Ferritin   63   ng/ml   30 - 400   41\n                                   05.10.23',
    'Ferritin   63   ng/ml   30 - 400   Vorwert: 41 vom 05.10.23',
    'Ferritin   63   ng/ml   30 - 400\n  Vorwert vom 05.10.2023: 41 ng/ml',
  ])('gives the previous result of %j its own date', (row) => {
    expect(listDatedResults(`Entnahme: 19.01.2024\n${row}`)).toEqual([
      '2024-01-19 ferritin 63',
      '2023-10-05 ferritin 41',
    ]);
  });

  it.each([
    'Analyse    Vorwert   vom        Ergebnis\nFerritin   41        05.10.23   63 ng/ml',
    'Ferritin   41 (05.10.23)   63   ng/ml',
  ])('keeps the date with a previous result that comes first in %j', (table) => {
    expect(listDatedResults(`Entnahme: 19.01.2024\n\n${table}`)).toEqual([
      '2023-10-05 ferritin 41',
      '2024-01-19 ferritin 63',
    ]);
  });

  it('omits a previous result without a date', () => {
    expect(
      listDatedResults(`
        Entnahme: 19.01.2024
        Analyse    Vorwert   Ergebnis   Einheit
        Ferritin   41        63         ng/ml`),
    ).toEqual(['2024-01-19 ferritin 63']);
  });

  it('dates the column of previous results from the header of the report', () => {
    expect(
      listDatedResults(`
        Entnahme: 19.01.2024    Vorbefund vom: 05.10.2023

        Analyse    Ergebnis   Einheit   Vorwert
        Ferritin   63         ng/ml     41`),
    ).toEqual(['2024-01-19 ferritin 63', '2023-10-05 ferritin 41']);
  });

  it('does not give the date of a previous text result to the current one', () => {
    expect(listDatedResults('Entnahme: 19.01.2024\nCRP   7,1   mg/l   negativ (05.10.23)')).toEqual(
      ['2024-01-19 crp 7.1'],
    );
  });

  it('does not take the date of analysis in a row for the draw date', () => {
    expect(listDatedResults('Entnahme: 19.01.2024\nCRP   7,1   mg/l   22.01.2024')).toEqual([
      '2024-01-19 crp 7.1',
    ]);
  });
});
