import { describe, expect, it } from 'vitest';
import { listResults, listWarnings, parseText } from '../../test/parseText.ts';

function listRanges(text) {
  return parseText(text).candidates.map(({ printedRange }) => [
    printedRange?.low,
    printedRange?.high,
  ]);
}

describe('column order', () => {
  it.each([
    'Glucose   92   mg/dl   70 - 100',
    'Glucose   92   70 - 100   mg/dl',
    'Glucose   70 - 100   mg/dl   92',
    'Glucose   mg/dl   92   (70-100)',
    'Glucose   92 mg/dl   mg/dl   70 - 100 mg/dl',
    'Glucose 92 mg/dl [70 - 100]',
    'Glucose: 92mg/dl (70-100)',
    'Glucose..........: 92 mg/dl   V.R.: 70 a 100',
    'Glucose (mg/dl)   92   70 - 100',
    'Glucose;92;mg/dl;70-100',
    '1   2345-7   Glucose   92   mg/dl   70-100',
    '12   Glucose   92   mg/dl   70   -   100',
    'Glucose | 92 | mg/dl | 70 - 100 | ..[--*--]..',
  ])('reads result, unit and range of "%s"', (line) => {
    expect(parseText(line).candidates).toMatchObject([
      {
        proposedLabValueId: 'glucose',
        value: 92,
        unit: 'mg/dl',
        printedRange: { low: 70, high: 100 },
      },
    ]);
  });

  it('reads a table that puts the result before the name', () => {
    expect(
      listResults(`
        Elektrolyte
          131  -  mmol/L   Natrium    (136-145)
         1.19     mmol/L   Lithium    (0.6-1.2)`),
    ).toEqual(['sodium 131 mmol/L', '"Lithium" 1.19 mmol/L']);
  });

  it('reads results from columns that are headed by risk tiers', () => {
    expect(
      listResults(`
        Test            Optimal   Borderline   Units   Optimal Range   Previous
                                                                       10/02/2025
        Triglycerides             168          mg/dL   <150            203
        HDL-C           61                     mg/dL   >50`),
    ).toEqual(['triglycerides 168 mg/dL', 'triglycerides 203 mg/dL', 'hdl-cholesterol 61 mg/dL']);
  });

  it('warns on a single number in a table with several unexplained columns', () => {
    expect(
      listWarnings(`
        Entnahme: 04.03.2025
        Ferritin   88    91    ng/ml
        Eisen      70    95    µg/dl
        TSH              1,9   mU/l`),
    ).toEqual(['uncertain_value', 'uncertain_value', 'uncertain_value']);
  });

  it('takes an upper limit before the result for the range', () => {
    expect(listResults('CRP   < 5,0   mg/l   2,4')).toEqual(['crp 2.4 mg/l']);
  });

  it('takes the first of two limits for the result', () => {
    expect(listResults('CRP   <0,3   mg/l   < 5,0')).toEqual(['crp <0.3 mg/l']);
  });

  it('follows the headings where result and range both have a comparator', () => {
    expect(
      listResults(`
        Test   Range   Unit   Result
        CRP    < 5.0   mg/L   <0.3`),
    ).toEqual(['crp <0.3 mg/L']);
  });

  it('does not take the range of a pending result for the result', () => {
    expect(
      listResults(`
        GPT   31            U/l    < 50
        GGT   18            U/l    < 60
        CRP   s. Bemerkung  mg/l   < 5
        LDH   180           U/l    135 - 225`),
    ).toEqual(['alt 31 U/l', 'ggt 18 U/l', 'ldh 180 U/l']);
  });

  it('reads results from the columns for in range and out of range', () => {
    expect(
      listResults(`
        Test      In Range   Out Of Range   Reference Range
        SODIUM    140                       135-146 mmol/L
        GLUCOSE              121 H          65-99 mg/dL`),
    ).toEqual(['sodium 140 mmol/L', 'glucose 121 mg/dL']);
  });

  it('reads results from columns headed low, normal and high', () => {
    expect(
      listResults(`
        Test      Low   Normal   High   Units    Range
        Sodium          140             mmol/L   135-146
        Glucose                  121    mg/dL    65-99`),
    ).toEqual(['sodium 140 mmol/L', 'glucose 121 mg/dL']);
  });

  it('reads right-aligned results under the last word of their heading', () => {
    expect(
      listResults(`
        Test      Current Result and Flag   Units
        Sodium                        140   mmol/L
        Chloride                      101   mmol/L`),
    ).toEqual(['sodium 140 mmol/L', 'chloride 101 mmol/L']);
  });

  it('leaves the headings behind where a row contradicts them', () => {
    expect(
      listResults(`
        Analyse    Referenz   Einheit   Ergebnis
        Ferritin   30-400     ng/ml     63
        TSH        1,9        mU/l      0,3-4,2
        GPT        22         U/l       < 50`),
    ).toEqual(['ferritin 63 ng/ml', 'tsh 1.9 mU/l', 'alt 22 U/l']);
  });

  it('gives one range after two results to the result that it fits', () => {
    expect(listRanges('Linfocitos   32 %   2.304 /mm3   (20 - 45)')).toEqual([
      [20, 45],
      [undefined, undefined],
    ]);
  });

  it('ignores numeric codes beside a headed result column', () => {
    expect(
      listResults(`
        Ziffer   Analyse     Ergebnis   Einheit   Tarif
        3585     Kreatinin   0,91       mg/dl     2,33
        3557     Kalium      4,2        mmol/l    1,75`),
    ).toEqual(['creatinine 0.91 mg/dl', 'potassium 4.2 mmol/l']);
  });

  it('takes the unit from the column heading', () => {
    expect(
      listResults(`
        Test          Result (mg/dL)   Range
        Cholesterol   182              < 200`),
    ).toEqual(['total-cholesterol 182 mg/dL']);
  });

  it('takes the units from a title that has one above each column', () => {
    expect(
      listResults(`
        FÓRMULA LEUCOCITARIA   (%)   (/mm3)
        Monocitos              5     488`),
    ).toEqual(['monocytes-percent 5 %', 'monocytes-absolute 488 /mm3']);
  });

  it.each(['BSG   12/28   mm   < 20', 'CRP   geronnen   mg/l   < 5'])(
    'does not take the limit in "%s" for the result',
    (line) => {
      expect(listResults(line)).toEqual([]);
    },
  );

  it('joins a unit that wraps', () => {
    expect(
      listResults(`
        WBC   5.8   3.8-10.8 Thousand
                    /uL`),
    ).toEqual(['leukocytes 5.8 Thousand/uL']);
  });

  it('does not join the unit of the next row', () => {
    expect(
      listResults(`
        MCH            31    pg
        Thrombozyten   205   /nl`),
    ).toEqual(['mch 31 pg', 'platelets 205 /nl']);
  });

  it('reads two results in different units from one line', () => {
    expect(listResults('HbA1c   5,4 %   36 mmol/mol')).toEqual([
      'hba1c 5.4 %',
      'hba1c-ifcc 36 mmol/mol',
    ]);
  });

  it('keeps one result of a value that is printed in two convertible units', () => {
    expect(listResults('Glucosa   90 mg/dL   5,0 mmol/L')).toEqual(['glucose 90 mg/dL']);
  });

  it('warns if nothing says which of two numbers is the result', () => {
    expect(listWarnings('Entnahme: 04.03.2025\nFerritin   88   91   ng/ml')).toEqual([
      'uncertain_value',
    ]);
  });
});

describe('limits as bare numbers', () => {
  it('follows their headings', () => {
    expect(
      listRanges(`
        Examen    Mínimo   Máximo   Resultado   Unidad
        Glucosa   70       100      92          mg/dL`),
    ).toEqual([[70, 100]]);
  });

  it.each([
    ['after', ['140   135   145', '4,2   3,5   5,1', '112   98    107']],
    ['before', ['135   145   140', '3,5   5,1   4,2', '98    107   112']],
    ['around', ['135   140   145', '3,5   4,2   5,1', '98    112   107']],
  ])('finds them without headings %s the result', (_position, numbers) => {
    const text = ['Natrium', 'Kalium ', 'Chlorid'].map(
      (name, index) => `${name}   ${numbers[index]}   mmol/l`,
    );

    expect(listResults(text.join('\n'))).toEqual([
      'sodium 140 mmol/l',
      'potassium 4.2 mmol/l',
      'chloride 112 mmol/l',
    ]);
  });

  it('reads the labels of a scale beneath the row as its range', () => {
    expect(
      listRanges(`
        Ferritin   85 ng/ml
                              30        400`),
    ).toEqual([[30, 400]]);
  });

  it.each(['-40', '- 40', 'bis 40'])('reads "%s" as an upper limit', (limit) => {
    expect(listRanges(`GGT   26   U/l   ${limit}`)).toEqual([[null, 40]]);
  });

  it('stores no range that holds only for one sex', () => {
    expect(parseText('Hemoglobina   13,1   g/dL   Hombres: 13,5 - 17,5').candidates).toMatchObject([
      { printedRange: null },
    ]);
  });

  it('does not take an age band for the range', () => {
    expect(parseText('AMH   7,84   ng/ml   25 - 29 Jahre: 0,89 - 9,85').candidates).toMatchObject([
      { printedRange: null },
    ]);
  });
});
