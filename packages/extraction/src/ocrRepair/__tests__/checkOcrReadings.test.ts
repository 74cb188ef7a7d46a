import { describe, expect, it } from 'vitest';
import { listOcrWarnings, parseOcrText } from '../../../test/parseOcrText.ts';

const ROW = 'Kalium    4,7    mmol/l    3,5 - 5,1';

describe('checkOcrReadings', () => {
  it('adds no warning to a clear result', () => {
    expect(listOcrWarnings(ROW)).toEqual([]);
  });

  it('warns if the two readings have other digits', () => {
    expect(listOcrWarnings('Kalium    4,7{4,1}    mmol/l    3,5 - 5,1')).toEqual([
      'uncertain_value',
    ]);
  });

  it('warns if only one reading has a comparator', () => {
    expect(listOcrWarnings('CRP    0,5{<0,5}    mg/l    0 - 5')).toEqual(['uncertain_value']);
  });

  it('does not warn of comma against point', () => {
    expect(listOcrWarnings('Kalium    4,7{4.7}    mmol/l    3,5 - 5,1')).toEqual([]);
  });

  it('warns of a number with a low confidence', () => {
    expect(listOcrWarnings('Kalium    4,7~    mmol/l    3,5 - 5,1')).toEqual(['uncertain_value']);
  });

  it('warns of a whole number above a range with decimals', () => {
    expect(listOcrWarnings('TSH    12    mU/l    0,27 - 4,20')).toEqual(['uncertain_value']);
  });

  it('accepts that number if the laboratory flags it', () => {
    expect(listOcrWarnings('TSH    12 H    mU/l    0,27 - 4,20')).toEqual([]);
  });

  it('warns if the second reading of the name is another lab value', () => {
    expect(listOcrWarnings('GOT{GPT}    17    U/l    <50')).toEqual(['uncertain_match']);
  });

  it('warns if the two readings of the date differ', () => {
    expect(listOcrWarnings(ROW, 'Entnahme: 14.03.2025{14.08.2025}')).toEqual(['uncertain_date']);
  });

  it('trusts a doubtful date that the report repeats clearly', () => {
    expect(listOcrWarnings(ROW, 'Entnahme: 14.03.2025{14.08.2025}    Eingang: 14.03.2025')).toEqual(
      [],
    );
  });

  it('takes a lone 1 before a result for an arrow, and warns', () => {
    const [candidate] = parseOcrText('fT3    1 5.92    pg/ml    2.00 - 4.40');

    expect(candidate).toMatchObject({ value: 5.92, warnings: [{ code: 'uncertain_value' }] });
  });

  it('ignores an unclear flag that is the bracket of a gauge', () => {
    expect(listOcrWarnings('Natrium    141    mmol/l    135 - 145    L{[}~')).toEqual([]);
  });
});
