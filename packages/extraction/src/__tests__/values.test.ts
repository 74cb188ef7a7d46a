import { describe, expect, it } from 'vitest';
import {
  buildTokens,
  formatResult,
  listResults,
  listWarnings,
  parseText,
  parseTokens,
} from '../../test/parseText.ts';

const HEADER = 'Entnahme: 04.03.2025\n';

describe('numbers', () => {
  it.each([
    ['Calcium   2,45   mmol/l', 'calcium 2.45 mmol/l'],
    ['TSH   <0,002   mU/l', 'tsh <0.002 mU/l'],
    ['eGFR   > OR = 60   mL/min', 'egfr >=60 mL/min'],
    ['PCR   Inferior a 0,5   mg/dL', 'crp <0.5 mg/dL'],
    ['Leukozyten   6.400   /µl', 'leukocytes 6400 /µl'],
    ["Thrombozyten   245'000   /µl", 'platelets 245000 /µl'],
    ['Plaquetas   245 000 /mm3', 'platelets 245000 /mm3'],
    ['Thrombozyten 109 /nl', 'platelets 109 /nl'],
    ['Thrombozyten 109/nl', 'platelets 109 /nl'],
    ['Basophils   00   %', 'basophils-percent 0 %'],
    ['Base excess   -2,5   mmol/l', 'base-excess -2.5 mmol/l'],
    ['Leucocitos   7,1   x 10^3/µL', 'leukocytes 7.1 x 10^3/µL'],
  ])('reads "%s"', (line, expected) => {
    expect(listResults(line)).toEqual([expected]);
  });

  it('reads three decimals in a report with decimal commas', () => {
    expect(listResults('Urea   28,5   mg/dL\nDensidad   1.020')).toContain(
      'urine-specific-gravity 1.02',
    );
  });

  it('reads a cell count as a whole number in a report with decimal points', () => {
    expect(listResults('Urea   28.5   mg/dL\nLinfocitos   3.191   /mm3')).toContain(
      'lymphocytes-absolute 3191 /mm3',
    );
  });

  it('follows the format of the report where both readings are possible', () => {
    expect(listResults('Urea   28,5   mg/dL\nFerritina   1.250   ng/mL')).toContain(
      'ferritin 1250 ng/mL',
    );
  });

  it('warns if nothing decides between two readings', () => {
    expect(listWarnings(`${HEADER}Ferritin   1.250   ng/ml`)).toEqual(['ambiguous_number']);
  });
});

describe('flags and footnotes', () => {
  it.each([
    '+ 5,6',
    '5,6 +',
    '5,6+',
    '5,6 H',
    '5,6H',
    'H   5,6',
    '*5,6',
    '(A) 5,6',
    '5,6 (++)',
    '5,6 ↑',
    '5,6 High',
    '5,6 (1)',
  ])('reads the result of "%s" without a warning', (result) => {
    expect(parseText(`${HEADER}Kalium   ${result}   mmol/l   3,5 - 5,1`).candidates).toMatchObject([
      { value: 5.6, unit: 'mmol/l', warnings: [] },
    ]);
  });

  it('does not take the flag L for litres', () => {
    expect(listResults('Leukozyten 3,1 L /nl')).toEqual(['leukocytes 3.1 /nl']);
  });

  it('does not take a site code after the name for the result', () => {
    expect(listResults('Hemoglobin 01   13.5   g/dL')).toEqual(['haemoglobin 13.5 g/dL']);
  });

  it('drops a superscript footnote after the result', () => {
    const footnote = { text: '2', left: 78, right: 82, top: -1, bottom: 5 };

    const { candidates } = parseTokens([...buildTokens('Ferritin   63    ng/ml'), footnote]);

    expect(candidates.map(formatResult)).toEqual(['ferritin 63 ng/ml']);
  });

  it('keeps the superscript exponent of a unit', () => {
    const exponent = { text: '9', left: 84, right: 90, top: -1, bottom: 5 };

    const { candidates } = parseTokens([...buildTokens('WBC   6.1   10 /L'), exponent]);

    expect(candidates.map(formatResult)).toEqual(['leukocytes 6.1 10^9/L']);
  });
});

describe('checks', () => {
  it.each([
    ['implausible_value', 'Kalium   44   mmol/l'],
    ['flag_mismatch', 'Kalium   4,4 H   mmol/l   3,5 - 5,1'],
    ['far_from_printed_range', 'GPT   61 H   U/l   < 50\nTSH   44,1   mU/l   0,27 - 4,2'],
    ['uncertain_match', 'Ferrltin   63   ng/ml'],
    ['uncertain_match', 'Natrium   132   mmol/l   3,5 - 5,1'],
    ['uncertain_unit', 'Ferritin   63'],
  ])('warns with %s', (expectedCode, rows) => {
    expect(listWarnings(HEADER + rows)).toEqual([expectedCode]);
  });

  it('accepts an extreme result in a report that flags nothing', () => {
    expect(listWarnings(`${HEADER}CRP   146   mg/l   < 5`)).toEqual([]);
  });

  it('warns on both of two different results for one value and date', () => {
    expect(listWarnings(`${HEADER}TSH   1,9   mU/l\nTSH   2,6   mU/l`)).toEqual([
      'conflicting_values',
      'conflicting_values',
    ]);
  });

  it.each([
    ['Hämatokrit   0,41', 'L/L'],
    ['eGFR   83', 'mL/min/1.73m²'],
  ])('gives "%s" its customary unit without a warning', (row, unit) => {
    expect(parseText(HEADER + row).candidates).toMatchObject([{ unit, warnings: [] }]);
  });

  it('lists a repeated result once', () => {
    expect(listResults('TSH   1,9   mU/l', 'TSH   1,9   mU/l')).toEqual(['tsh 1.9 mU/l']);
  });

  it('proposes the unit that the printed range implies, with a warning', () => {
    expect(parseText(`${HEADER}Kreatinin   81   59 - 104`).candidates).toMatchObject([
      { unit: 'µmol/L', warnings: [{ code: 'uncertain_unit' }] },
    ]);
  });
});

describe('numbers that are not results', () => {
  const ROW = 'LDL-Cholesterin   158   mg/dl   < 116';

  it.each([
    'Zielwert bei hohem Risiko < 70 mg/dl, bei sehr hohem Risiko < 55 mg/dl.',
    'LDL-Cholesterin < 70 mg/dl',
    'Ferritin 30 ng/ml gilt als untere Grenze.',
    'Borderline high   130-159',
    'Optimal           <100   mg/dl',
    'HbA1c in %   4.0-5.6   5.7-6.4   >= 6.5   <7.0',
    'Gewicht           82    kg',
    'Alter: 58 Jahre   Tel. 069 90009-120   Seite 1 von 2',
    'Vitamin D 1000 IE 1-0-0',
    'ORINA DE 24 HORAS',
  ])('ignores "%s"', (line) => {
    expect(listResults(`${ROW}\n${line}`)).toEqual(['ldl-cholesterol 158 mg/dl']);
  });
});

describe('lines that are not imported', () => {
  it.each([
    'Nitrit   negativ',
    'Vitamin B12   folgt   pg/ml   200 - 900',
    'ANA   1:160',
    'Kalium   geronnen   mmol/l',
  ])('lists "%s" as a text result', (line) => {
    expect(parseText(line)).toEqual({
      candidates: [],
      omittedLines: [{ rawText: line.replace(/ +/g, ' '), reason: 'text_result' }],
    });
  });

  it('lists a known name without a number as unreadable', () => {
    expect(parseText('Kalium        mmol/l   3,5 - 5,1').omittedLines).toMatchObject([
      { reason: 'unreadable' },
    ]);
  });
});
