import { describe, expect, it } from 'vitest';
import { listOcrResults, listOcrWarnings } from '../../../test/parseOcrText.ts';
import { listResults } from '../../../test/parseText.ts';

describe('units from OCR', () => {
  it.each([
    ['GOT    17    UN    <50', 'ast 17 U/l'],
    ['Leukozyten    6,9    Inl    4,0 - 10,0', 'leukocytes 6.9 /nl'],
    ['Hämoglobin    15,4    9/d1    13,5 - 17,5', 'haemoglobin 15.4 g/dl'],
    ['Kreatinin    0,94    mg/d l    0,50 - 0,95', 'creatinine 0.94 mg/dl'],
    ['Kalium    4,7mmol/I    3,5 - 5,1', 'potassium 4.7 mmol/l'],
  ])('repairs the unit of "%s"', (row, expectedResult) => {
    expect(listOcrResults(row)).toEqual([expectedResult]);
  });

  it('adds no warning to a repair that has no rival', () => {
    expect(listOcrWarnings('GOT    17    UN    <50')).toEqual([]);
  });

  it('reads "p" as micro where the range fits that unit', () => {
    expect(listOcrResults('Kreatinin    88    pmol/l    62 - 106')).toEqual([
      'creatinine 88 µmol/l',
    ]);
  });

  it('keeps "p" where the range fits that unit', () => {
    expect(listOcrResults('fT4    15,2    pmol/l    12 - 22')).toEqual(['free-t4 15.2 pmol/l']);
  });

  it.each([
    ['Leucocitos    8.8    10?/uL    4.0 - 10.0', 'leukocytes 8.8 10^3/µl'],
    ['Eritrocitos    5.71    10?/uL    4.50 - 5.90', 'erythrocytes 5.71 10^6/µl'],
  ])('restores the exponent of "%s" from the lab value', (row, expectedResult) => {
    expect(listOcrResults(row)).toEqual([expectedResult]);
  });

  it('reads "%" as per mille where only that fits the range', () => {
    expect(listOcrResults('Retikulozyten    14    %    5 - 20')).toEqual([
      'reticulocytes-percent 14 ‰',
    ]);
  });

  it('does not judge a percentage by the range of the count beside it', () => {
    const [percentage] = listOcrResults('Monocitos    7,7 %    712 /mm3    (200 - 900)');

    expect(percentage).toBe('monocytes-percent 7.7 %');
  });

  it('keeps a clearly read unit that differs from the usual one', () => {
    expect(listOcrResults('CRP    0,4    mg/dl    <0,5')).toEqual(['crp 0.4 mg/dl']);
  });

  it('warns of a unit that is barely legible', () => {
    expect(listOcrWarnings('Natrium    141    mnoVx~    135 - 145')).toContain('uncertain_unit');
  });

  it('leaves the unit of a text layer as printed', () => {
    expect(listResults('Kreatinin    88    pmol/l    62 - 106')).toEqual(['creatinine 88 pmol/l']);
  });
});
