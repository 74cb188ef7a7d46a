import { describe, expect, it } from 'vitest';
import { buildTokens, formatResult, listResults, parseTokens } from '../../test/parseText.ts';

describe('page layout', () => {
  it('reads two tables side by side', () => {
    expect(
      listResults(`
        WBC   6.2    K/uL   4-10      Glucose   86     mg/dL   70-100
        Hgb   14.1   g/dL   12-16     Sodium    138    mEq/L   135-145`),
    ).toEqual([
      'leukocytes 6.2 K/uL',
      'haemoglobin 14.1 g/dL',
      'glucose 86 mg/dL',
      'sodium 138 mEq/L',
    ]);
  });

  it('does not offer a range as a result beside a table of unknown names', () => {
    expect(
      listResults(`
        ALT   <20   18    U/L      Zonulin    10-48   31   ng/mL
        CRP   <5    2.1   mg/L     Leptin     2-11    4    ng/mL`),
    ).toEqual(['alt 18 U/L', 'crp 2.1 mg/L', '"Zonulin" 31 ng/mL', '"Leptin" 4 ng/mL']);
  });

  it('does not offer a range as the result of an unknown name beside a second table', () => {
    expect(listResults('Zonulin   ng/mL   <20   12      Glucose   mg/dL   70-100   86')).toEqual([
      '"Zonulin" 12 ng/mL',
      'glucose 86 mg/dL',
    ]);
  });

  it('does not give a pending test the result of the table beside it', () => {
    expect(listResults('CRP   pending   <5   mg/L      Zonulin   44   <50   ng/mL')).toEqual([
      '"Zonulin" 44 ng/mL',
    ]);
  });

  it('does not apply the headings of a table to the table beside it', () => {
    expect(
      listResults(`
        Test   Unit   Range   Result
        ALT    U/L    <20     18        LDL   mg/dL   <116   96`),
    ).toEqual(['alt 18 U/L', 'ldl-cholesterol 96 mg/dL']);
  });

  it('does not take a method between two units of a result for a second table', () => {
    expect(
      listResults('Glucose   92   mg/dL   70-100   Photometry   5.1   mmol/L   3.9-5.5'),
    ).toEqual(['glucose 92 mg/dL']);
  });

  it('keeps the previous results beyond a text column when one test is pending', () => {
    expect(
      listResults(`
        Test       Result    Unit    Reference   Material   10.01.2024   Reference
        Glucose    92        mg/dL   70-100      Serum      88           70-100
        Ferritin   pending   ng/mL   30-400      Serum      77           30-400`),
    ).toEqual(['glucose 92 mg/dL', 'glucose 88 mg/dL', 'ferritin 77 ng/mL']);
  });

  it('does not split at a method column when one second unit has no conversion', () => {
    expect(
      listResults(`
        Glucose   92   mg/dL    70-100   Photometry   5.1    mmol/L   3.9-5.5
        Insulin   8    µIU/mL   3-25     CLIA         0.33   ng/mL    0.1-1.0`),
    ).toEqual(['glucose 92 mg/dL', 'insulin 8 µIU/mL', 'insulin 0.33 ng/mL']);
  });

  it('splits tables whose rows share a unit but no range', () => {
    expect(
      listResults(`
        Ferritin   80   ng/mL   30-400      Leptin    4    ng/mL   2-11
        ALT        18   U/L     <45         Zonulin   31   ng/mL   10-48`),
    ).toEqual(['ferritin 80 ng/mL', 'alt 18 U/L', '"Leptin" 4 ng/mL', '"Zonulin" 31 ng/mL']);
  });

  it('reads cards whose names wrap differently', () => {
    expect(
      listResults(`
        Ferritin      Thyreoidea-stimulierendes
        30 µg/l       Hormon (TSH)
                      2,95 mIU/l`),
    ).toEqual(['ferritin 30 µg/l', 'tsh 2.95 mIU/l']);
  });

  it('does not take the headings of a table for cards', () => {
    expect(
      listResults(`
        Wert        Ist   Soll
        Ferritin    287   30-400 ng/ml
        Kalzium     2,4   2,15-2,58 mmol/l`),
    ).toEqual(['ferritin 287 ng/ml', 'calcium 2.4 mmol/l']);
  });

  it('does not cut the ranges off a table whose letterhead has two names', () => {
    expect(
      listResults(`
        Natrium            Zink
        Glucosa    108     55 - 99 mg/dL
        Urea       29.1    16 - 48 mg/dL`),
    ).toEqual(['glucose 108 mg/dL', 'urea 29.1 mg/dL']);
  });

  it('reads tiles that print the number above the name', () => {
    expect(listResults('30 µg/l\nFerritin\n\n74 µg/dl\nEisen')).toEqual([
      'ferritin 30 µg/l',
      'iron 74 µg/dl',
    ]);
  });

  it('reads two columns of paragraphs whose lines are staggered', () => {
    expect(
      listResults(`
        GLUCEMIA
          Resultado: 94 mg/dl           SODIO
                                          Resultado: 142 mEq/l
        URICEMIA
          Resultado: 4,9 mg/dl          POTASIO
                                          Resultado: 4,4 mEq/l`),
    ).toEqual([
      'glucose 94 mg/dl',
      'uric-acid 4.9 mg/dl',
      'sodium 142 mEq/l',
      'potassium 4.4 mEq/l',
    ]);
  });

  it.each([
    'Na 140 mmol/l K 4,2 mmol/l',
    'Natrium 140 mmol/l · Kalium 4,2 mmol/l',
    'En la analítica destaca un sodio de 140 mmol/l y potasio de 4,2 mmol/l.',
  ])('reads both results of "%s"', (line) => {
    expect(listResults(line)).toEqual(['sodium 140 mmol/l', 'potassium 4.2 mmol/l']);
  });

  it('reads a result on a gauge beneath its name and range', () => {
    expect(
      listResults(`
        Sodium
        Normal range: 136 - 145 mmol/L
                   138
               136         145`),
    ).toEqual(['sodium 138 mmol/L']);
  });

  it('reads paragraphs of name, method, result and range', () => {
    expect(
      listResults(`
        PROTEÍNA C REACTIVA
          Método: turbidimetría a 340 nm
          Resultado: 2,3 mg/l
          Valor de referencia: menor de 5 mg/l`),
    ).toEqual(['crp 2.3 mg/l']);
  });

  it('reads the enumeration of a letter across its line breaks', () => {
    expect(
      listResults(`
        Labor: Leukozyten 15,8 /nl (4,0-10,0), Hb 12,9 g/dl, Natrium 133
        mmol/l, CRP <0,5 mg/dl.`),
    ).toEqual([
      'leukocytes 15.8 /nl',
      'haemoglobin 12.9 g/dl',
      'sodium 133 mmol/l',
      'crp <0.5 mg/dl',
    ]);
  });

  it('joins a result that is centred beside a name of two lines', () => {
    const name = buildTokens('Alkalische\nPhosphatase');
    const result = buildTokens('              79   U/l').map((token) => ({
      ...token,
      top: 7,
      bottom: 17,
    }));

    expect(parseTokens([...name, ...result]).candidates.map(formatResult)).toEqual([
      'alkaline-phosphatase 79 U/l',
    ]);
  });
});

describe('lab values as columns', () => {
  it('gives each column its own unit', () => {
    const page = `
Parameter    Ferritin    Kalium     CRP
Ergebnis     63          4,1        2,1
Einheit      ng/ml       mmol/l     mg/l`;

    expect(listResults(page)).toEqual([
      'ferritin 63 ng/ml',
      'potassium 4.1 mmol/l',
      'crp 2.1 mg/l',
    ]);
  });
});
