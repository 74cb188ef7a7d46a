import { describe, expect, it } from 'vitest';
import { areUnitsEquivalent } from '../compareUnits.ts';

/** A unit, a template whose `_` takes each spelling of one of its symbols, and those spellings. */
const SYMBOL_SPELLINGS = [
  ['g/dL', '_/dl', 'gm gr gms grs gs gramos'],
  ['g/dL', 'g/_', 'dlt 100ml 100cc'],
  ['g/dL', '_', 'gr%'],
  ['ng/dL', '_', 'ng%'],
  ['ng/mL', 'ng/_', 'cc'],
  ['mmol/L', '_/l', 'mmoles'],
  ['U/L', '_/l', 'IE E unit units'],
  ['mOsm/kg', '_/kg', 'mosm mosmol'],
  ['pg', '_', 'µµg'],
  ['fL', '_', 'µ3 mc3 micras3'],
  ['/µL', '/_', 'cumm cmm mmc'],
  ['/µL', '_/µl', 'cell cél células Zellen Ery eri leuc hem RBC WBC'],
  ['10^9/L', '_/µl', 'thous miles 10exp3 10S3 10E+3 10^3cells'],
  ['10^9/L', '_/l', 'Giga Mrd. Mia.'],
  ['lakh/cumm', '_/µl', 'lakhs'],
  ['10^12/L', '_/µl', 'million millions millón millones'],
  ['10^12/L', '_/l', 'Tera'],
  ['s', '_', 'secs segs second seconds Sekunden segundos'],
  ['mm/h', 'mm/_', 'hour hora 1sthr 1sthour 1ªhora 1hr 1hora 1Std. 1°h Stunde'],
  ['mm/h', '_', 'mmat1hr mm1ªhora'],
  ['mg/24h', 'mg/_', '24hr 24hs 24Std. 24horas day die Tag'],
  ['/HPF', '/_', 'GF Gesichtsfeld'],
  ['mmHg', '_', 'Torr'],
  ['GPL-U/mL', '_/ml', 'GPL GPLU'],
  ['MPL-U/mL', '_/ml', 'MPL MPLU'],
  ['%', '_', 'rel% %Hb %NGSP %derNorm /100Leuko'],
  ['‰', '_', 'Promille'],
  ['ratio', '_', 'índice titre Titer INR Quotient'],
  ['mg/g', 'mg/g _', 'Kreatinin creatinina creatinin Creat. Cr'],
  ['µg/g', 'µg/g _', 'Stuhl'],
  ['mL/min', 'ml/min_', 'per1.73sq.m pro1,73m²KOF x1.73m^2 1,73mSC'],
];

describe('a unit symbol', () => {
  const pairs = SYMBOL_SPELLINGS.flatMap(([unit, template, spellings]) =>
    spellings.split(' ').map((spelling) => [template.replace('_', spelling), unit]),
  );

  it.each(pairs)('in "%s" gives %s', (spelling, unit) => {
    expect(areUnitsEquivalent(spelling, unit)).toBe(true);
  });
});
