import { describe, expect, it } from 'vitest';
import { listResults, listWarnings, parseText } from '../../test/parseText.ts';

describe('names', () => {
  it.each([
    ['Vitamin B 12 410 pg/ml', 'vitamin-b12 410 pg/ml'],
    ['25 OH Vitamin D 31 ng/ml', 'vitamin-d 31 ng/ml'],
    ['CA 19-9 12 U/ml', 'ca-19-9 12 U/ml'],
    ['eGFR per 1.73 square metres 71 mL/min', 'egfr 71 mL/min'],
    ['CA 125   12   U/ml', 'ca-125 12 U/ml'],
    ['TSH 3 mU/l <4', 'tsh 3 mU/l'],
    ['Glucose 120 min   131   mg/dl', 'glucose-ogtt-2h 131 mg/dl'],
    ['% Linfocitos   31   %', 'lymphocytes-percent 31 %'],
    ['Relación A/G   1.5   1.1 - 2.3', 'albumin-globulin-ratio 1.5'],
    ['Magnesium S   0,79   mmol/l', 'magnesium 0.79 mmol/l'],
    ['Sodium   钠   141   mmol/L', 'sodium 141 mmol/L'],
    ['TSH   Chemilumineszenz   1,9   mU/l', 'tsh 1.9 mU/l'],
    ['COLESTEROL DE ALTA DENSIDAD   44.2   mg/dL', 'hdl-cholesterol 44.2 mg/dL'],
  ])('finds the name in "%s"', (line, expected) => {
    expect(listResults(line)).toEqual([expected]);
  });

  it('proposes nothing for a name that the catalogue lacks', () => {
    expect(parseText('Zonulin   50,4   ng/ml   < 48').candidates).toMatchObject([
      { rawName: 'Zonulin', value: 50.4, proposedLabValueId: null, decision: 'skip' },
    ]);
  });

  it('proposes with a warning a value that an unknown name mentions and whose range it has', () => {
    expect(
      parseText('Kalium Flammenphotometrie   4,2   mmol/l   3,5 - 5,1').candidates,
    ).toMatchObject([
      {
        proposedLabValueId: 'potassium',
        warnings: expect.arrayContaining([{ code: 'uncertain_match' }]),
      },
    ]);
  });

  it('proposes nothing for a mentioned value with another range', () => {
    expect(listResults('IgE Birke   1,2   kU/l   < 0,35')).toEqual(['"IgE Birke" 1.2 kU/l']);
  });

  it('does not take the code of a specimen for the name', () => {
    expect(
      listResults(`
        SE   Lipase   0,66   µkat/l
        SE   GLDH     88     nkat/l`),
    ).toEqual(['lipase 0.66 µkat/l', '"GLDH" 88 nkat/l']);
  });

  it('includes the second line of a name', () => {
    expect(listResults('Bilirubin   0,2   mg/dl\ndirekt')).toEqual(['bilirubin-direct 0.2 mg/dl']);
  });

  it('includes the first line of a name', () => {
    expect(listResults('Cholesterin   190   mg/dl\nLDL-\nCholesterin   120   mg/dl')).toEqual([
      'total-cholesterol 190 mg/dl',
      'ldl-cholesterol 120 mg/dl',
    ]);
  });

  it.each([
    'Receptor de\nVitamina D   30   ng/mL   10-50',
    'Testosteron   2,1   ng/ml   1-4\nbioverfügbar',
  ])('proposes nothing for the known part of the unknown name in %j', (text) => {
    expect(parseText(text).candidates).toMatchObject([{ proposedLabValueId: null }]);
  });

  it('names the rows of a glucose tolerance test by their time', () => {
    expect(
      listResults(`
        Curva de tolerancia a la glucosa
          Basal         88    mg/dL
          120 minutos   121   mg/dL`),
    ).toEqual(['glucose 88 mg/dL', 'glucose-ogtt-2h 121 mg/dL']);
  });

  it('reads a name from a labelled field', () => {
    expect(listResults('Analito: Glucosa\nResultado: 92\nUnidad: mg/dL')).toEqual([
      'glucose 92 mg/dL',
    ]);
  });

  it('completes a qualifier with the name above', () => {
    expect(
      listResults(`
        Bilirrubina
          Total       0,9   mg/dL
          Directa     0,2   mg/dL
          Indirecta   0,7   mg/dL`),
    ).toEqual([
      'bilirubin-total 0.9 mg/dL',
      'bilirubin-direct 0.2 mg/dL',
      'bilirubin-indirect 0.7 mg/dL',
    ]);
  });

  it('gives a second unit on the next line the same name', () => {
    expect(listResults('HbA1c   5,4   %\n        36    mmol/mol')).toEqual([
      'hba1c 5.4 %',
      'hba1c-ifcc 36 mmol/mol',
    ]);
  });

  it('tells percentage and absolute count apart by the unit', () => {
    expect(listResults('Lymphozyten   31    %\nLymphozyten   1,9   /nl')).toEqual([
      'lymphocytes-percent 31 %',
      'lymphocytes-absolute 1.9 /nl',
    ]);
  });
});

describe('specimens', () => {
  it('follows the title of a section', () => {
    expect(listResults('Glucose   92   mg/dl\nUrin\nGlucose   30   mg/dl')).toEqual([
      'glucose 92 mg/dl',
      'urine-glucose 30 mg/dl',
    ]);
  });

  it.each(['Examen químico', 'Bioquímica', 'Sangre   ++'])(
    'keeps the specimen under "%s"',
    (line) => {
      expect(listResults(`ORINA\n\n${line}\n\nGlucosa   30   mg/dL`)).toEqual([
        'urine-glucose 30 mg/dL',
      ]);
    },
  );

  it('reads a title on the line of the headings', () => {
    expect(listResults('Urin      Ergebnis   Normbereich\n\nGlucose   30 mg/dl')).toEqual([
      'urine-glucose 30 mg/dl',
    ]);
  });

  it('ends a urine section at a value that exists only in blood', () => {
    expect(listResults('Urin\n\nTSH   1,9   mU/l\nKalium   4,2   mmol/l')).toEqual([
      'tsh 1.9 mU/l',
      'potassium 4.2 mmol/l',
    ]);
  });

  it('does not apply a title to the table beside it', () => {
    expect(
      listResults(`
        WBC   6.2   K/uL          Glucose   86    mg/dL
        URINALYSIS                Sodium    138   mEq/L
        pH    5.5`),
    ).toContain('glucose 86 mg/dL');
  });

  it('follows the specimen code of a row', () => {
    expect(listResults('SE   Creatinin   112   µmol/l\nUR   Creatinin   9,8   mmol/l')).toEqual([
      'creatinine 112 µmol/l',
      'urine-creatinine 9.8 mmol/l',
    ]);
  });

  it('applies an indented note on the sample to the row above only', () => {
    expect(
      listResults(`
        Creatinine   88   mg/dL
          Sample: Urine

        Glucose      92   mg/dL`),
    ).toEqual(['urine-creatinine 88 mg/dL', 'glucose 92 mg/dL']);
  });

  it('recognises urine by the printed range', () => {
    expect(listResults('pH   6,0   5,0 - 8,0')).toEqual(['urine-ph 6']);
  });

  it('takes bicarbonate in a blood gas analysis for the arterial value', () => {
    expect(listResults('Gasometría arterial\n\nBicarbonato   22   mmol/L')).toEqual([
      'blood-gas-bicarbonate 22 mmol/L',
    ]);
  });

  it('reads a letter-spaced title', () => {
    expect(listResults('U R I N\n\nGlucose   30   mg/dl')).toEqual(['urine-glucose 30 mg/dl']);
  });

  it('proposes nothing for a venous blood gas', () => {
    expect(listResults('Gasometría venosa\n\npO2   38   mmHg   30 - 50')).toEqual([
      '"pO2" 38 mmHg',
    ]);
  });
});

describe('flag words', () => {
  it.each([
    ['1234 Colesterol de alta densidad   44   mg/dL', 'hdl-cholesterol 44 mg/dL'],
    ['1234 Low density lipoprotein   96   mg/dL', 'ldl-cholesterol 96 mg/dL'],
    ['1234 Proteína C reactiva de alta sensibilidad   1.2   mg/L', 'hs-crp 1.2 mg/L'],
    ['1234 Colesterol (alta precisión)   180   mg/dL', 'total-cholesterol 180 mg/dL'],
  ])('reads no flag inside the catalogue name of "%s"', (line, expected) => {
    expect(listResults(line)).toEqual([expected]);
  });

  it.each([
    ['1234 Colesterol de alta densidacl   44   mg/dL', 'hdl-cholesterol 44 mg/dL'],
    ['1234 Prot. C react. alta sensib.   1.2   mg/L', 'hs-crp 1.2 mg/L'],
    ['1234 High sensitivity C react prot   1.2   mg/L', 'hs-crp 1.2 mg/L'],
  ])('reads no flag inside the misspelt or shortened name of "%s"', (line, expected) => {
    expect(listResults(line)).toEqual([expected]);
  });

  it('reads a flag word that is followed by a word of no catalogue name', () => {
    expect(listWarnings('Glucosa   80 alta confirmada   mg/dL   70-100')).toContain(
      'flag_mismatch',
    );
  });
});

describe('identifying numbers', () => {
  it.each([
    ['CD3 lymphocytes   1450   /µl   700-2100', '"CD3 lymphocytes" 1450 /µl'],
    ['CD3 lymphocytes   41   %   20-45', '"CD3 lymphocytes" 41 %'],
    ['IgG 4   0,52   g/l   0,03-2,0', '"IgG 4" 0.52 g/l'],
    ['CA 72-4   3,1   U/ml   <6,9', '"CA 72-4" 3.1 U/ml'],
    ['CA 72-4   <1,5   U/ml   <6,9', '"CA 72-4" <1.5 U/ml'],
  ])('proposes no lab value for "%s"', (line, expected) => {
    expect(listResults(line)).toEqual([expected]);
  });

  it('reads a result that is one space away from an abbreviation and precedes another result', () => {
    expect(
      listResults(`
        Analyse         14.03.25   10.01.24   Einheit   Referenz
        Cholesterin LDL 128        135        mg/dl     <116`),
    ).toEqual(['ldl-cholesterol 128 mg/dl', 'ldl-cholesterol 135 mg/dl']);
  });

  it.each(['ALT 18   <45 U/l', 'ALT 18   10 - 45 U/l'])(
    'reads the number after the abbreviation in "%s" as the result',
    (line) => {
      expect(listResults(line)).toEqual(['alt 18 U/l']);
    },
  );
});
