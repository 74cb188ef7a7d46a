import { describe, expect, it } from 'vitest';
import { listDatedResults, parseText } from '../../test/parseText.ts';

const ROW = 'Ferritin   63   ng/ml';

function readDate(header) {
  const [{ drawDate, warnings }] = parseText(`${header}\n\n${ROW}`).candidates;
  return [drawDate, ...warnings.map(({ code }) => code)];
}

describe('the collection date', () => {
  it.each([
    'geb. 04.08.1983   Eingang: 05.03.2025   Entnahme: 04.03.2025 07:28   Druck: 09.03.2025',
    'Bestellt am 1. März 2025 · Blutentnahme am 4. März 2025',
    'Ihre Probe wurde am 04.03.2025 entnommen.',
    'Abn.: 4.3.25',
    'Recepción de muestra: 05-03-2025   Fecha/Hora T. Muestra: 04-03-2025',
    '04.03.2025 08:15 Entnahme    05.03.2025 Eingang',
    'F.Extr.: 04 / 03 / 2025   F.Valid.: 05 / 03 / 2025',
    'Labor vom 04.03.25:',
    'F. Solicitud : 01/03/2025     F. Toma de muestra   : 04/03/2025',
    'Extracción: martes 4 de marzo de 2025   Emitido: 6/3/2025',
    'Hospital Nacional 04/03/2025\nFecha de toma: 04/mar/2025',
    'Ordered       Collected     Reported\n01-Mar-2025   04-Mar-2025   06-Mar-2025',
    'Date Collected: 2025-03-04T07:28',
    'Entnahme: 04.03.202507:28',
  ])('is found in %j', (header) => {
    expect(readDate(header)).toEqual(['2025-03-04']);
  });

  it('is found in the footer', () => {
    expect(listDatedResults(`${ROW}\n\nEntnahme: 04.03.2025`)).toEqual(['2025-03-04 ferritin 63']);
  });

  it('carries over to a page without dates', () => {
    expect(listDatedResults('Entnahme: 04.03.2025', ROW)).toEqual(['2025-03-04 ferritin 63']);
  });

  it('does not carry over to another report', () => {
    const pages = ['Entnahme: 04.03.2025\nTSH   1,9   mU/l', `Eingang: 12.09.2025\n${ROW}`];

    expect(listDatedResults(...pages)).toEqual(['2025-03-04 tsh 1.9', '2025-09-12 ferritin 63']);
  });

  it('is not changed by a comment on another sample', () => {
    const comment =
      'Bitte beachten Sie auch den Befund zur Blutentnahme vom 12.01.2025 in Ihrer Akte.';

    expect(readDate(`Entnahme: 04.03.2025\n\n${comment}`)).toEqual(['2025-03-04']);
  });

  it('is not changed by the late validation of one test', () => {
    const text = `Fecha de toma: 04/03/2025\nTSH   1,9   mU/l\nFecha de validación: 25/03/2025\n${ROW}`;

    expect(listDatedResults(text)).toEqual(['2025-03-04 tsh 1.9', '2025-03-04 ferritin 63']);
  });

  it('is uncertain if the header has two', () => {
    expect(readDate('Entnahme Serum: 04.03.2025\nEntnahme Urin: 05.03.2025')).toContain(
      'uncertain_date',
    );
  });
});

describe('without a collection date', () => {
  it.each(['Eingang: 05.03.2025', 'Fecha de informe: 05/03/2025', 'Datum: 05.03.2025'])(
    'proposes %j with a warning',
    (header) => {
      expect(readDate(header)).toEqual(['2025-03-05', 'uncertain_date']);
    },
  );

  it('prefers the date of receipt to that of the report', () => {
    expect(readDate('Befund vom 09.03.2025   Eingang: 05.03.2025')).toEqual([
      '2025-03-05',
      'uncertain_date',
    ]);
  });

  it.each([
    'Geburtsdatum: 04.08.2021',
    'Muster, Erika *04.08.2021',
    'Muster, Erika   04.08.2021',
    'DOB: 04 Aug 2021   Date: 04 Aug 2021',
  ])('never proposes the birth date in %j', (header) => {
    expect(readDate(header)).toEqual([null, 'missing_date']);
  });

  it('never proposes a future date', () => {
    expect(readDate('Entnahme: 04.03.2031')).toEqual([null, 'missing_date']);
  });
});

describe('the order of day and month', () => {
  it.each([
    ['another date', 'Collected: 03/04/2025   DOB: 05/23/1967', '2025-03-04'],
    ['a US address', 'Duluth, MN 55805\nCollected: 03/04/2025', '2025-03-04'],
    ['the language', 'Fecha de toma: 03/04/2025', '2025-04-03'],
    ['the time to the report', 'Collected: 03/04/2025   Reported: 03/06/2025', '2025-03-04'],
  ])('follows %s', (_evidence, header, expectedDate) => {
    expect(readDate(header)).toEqual([expectedDate]);
  });

  it('offers both readings without evidence', () => {
    expect(parseText(`Collected: 03/04/2025\n${ROW}`).candidates).toMatchObject([
      {
        drawDate: '2025-04-03',
        alternativeDrawDate: '2025-03-04',
        warnings: [{ code: 'ambiguous_date' }],
      },
    ]);
  });
});
