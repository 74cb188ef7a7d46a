import { describe, expect, it } from 'vitest';
import { listResults, parseText } from '../../test/parseText.ts';

describe('a verdict before the result', () => {
  it.each(['In range', 'Out of range', 'im Referenzbereich', 'Dentro del rango'])(
    'reads the number after "%s" as the result',
    (verdict) => {
      expect(listResults(`Tryptic index   ${verdict}   63 ng/mL   30 - 400`)).toEqual([
        '"Tryptic index" 63 ng/mL',
      ]);
    },
  );

  it('reads the number under the result heading after any words in another column', () => {
    const page = `
Test            Status          Result      Range
Tryptic index   Normal value    63 ng/mL    30 - 400`;

    expect(listResults(page)).toEqual(['"Tryptic index" 63 ng/mL']);
  });
});

describe('tiers', () => {
  it('stores no range for a limit that a deficiency follows', () => {
    const [candidate] = parseText('Vitamin D    27,6    ng/ml    < 20 Mangel').candidates;

    expect(candidate?.printedRange).toBeNull();
  });

  it('takes the unit from the last tier of the reference cell', () => {
    const page = `
Progesterona    0.31    Fase folicular 0.06 - 0.89
                        Fase lútea 1.83 - 23.9 ng/mL`;

    expect(listResults(page)).toEqual(['progesterone 0.31 ng/mL']);
  });

  it('continues a name on a line with a further tier', () => {
    const page = `
Ak gg. cycl. citrulliniertes    340    U/ml    < 7 negativ
Peptid (CCP)                                   7 - 10 grenzwertig`;

    expect(listResults(page)).toEqual(['ccp-antibodies 340 U/ml']);
  });

  it('reads no result from the limit of a deficit', () => {
    expect(listResults('Déficit: < 20 ng/mL. Insuficiencia: 20 - 29 ng/mL.')).toEqual([]);
  });
});
