import { describe, expect, it } from 'vitest';
import { listOcrResults, parseOcrText } from '../../../test/parseOcrText.ts';

const ROW = 'Kalium    4,7    mmol/l    3,5 - 5,1';

describe('names from OCR', () => {
  it.each([
    ['HbAlc    5,4    %    <5,7', 'hba1c 5.4 %'],
    ['Vitamin Bl2    410    pg/ml    200 - 900', 'vitamin-b12 410 pg/ml'],
    ['Het    42.0    %    40.0 - 52.0', 'haematocrit 42 %'],
    ['Yy-GT    26    U/l    <40', 'ggt 26 U/l'],
    ['Antithrombin Ill    88    %    80 - 120', 'antithrombin 88 %'],
    ['Troponin 1    18,4    ng/l    0 - 15,6', 'troponin-i 18.4 ng/l'],
  ])('repairs the look-alike characters of "%s"', (row, expectedResult) => {
    expect(listOcrResults(row)).toEqual([expectedResult]);
  });

  it('takes the second reading if only that is a lab value', () => {
    expect(listOcrResults('PUT{PLT}    244    /nl    150 - 370')).toEqual(['platelets 244 /nl']);
  });

  it.each([
    'Apolipoprotein A-II    35    mg/dl',
    'Vitamin B11    41    µg/l',
    'CD3{CD8}    1200    /µl',
  ])('does not repair the identifying number of "%s"', (row) => {
    expect(parseOcrText(row)).toMatchObject([{ proposedLabValueId: null }]);
  });

  it('restores an umlaut from the catalogue', () => {
    const [candidate] = parseOcrText('Hámatokrit    42    %    40 - 52');

    expect(candidate.rawName).toBe('Hämatokrit');
  });
});

describe('dates from OCR', () => {
  it.each([
    ['Entnahme: 14,03.2025', '2025-03-14'],
    ['Entnahme: 14.03.2508:30', '2025-03-14'],
    ['Fecha de toma: 24/ag0/2025', '2025-08-24'],
  ])('repairs "%s"', (header, expectedDate) => {
    expect(parseOcrText(ROW, header)[0].drawDate).toBe(expectedDate);
  });

  it('recognises a label with one wrong letter', () => {
    const [candidate] = parseOcrText(ROW, 'Ausgang: 17.03.2025    Entnabme: 14.03.2025');

    expect(candidate).toMatchObject({ drawDate: '2025-03-14', warnings: [] });
  });
});
