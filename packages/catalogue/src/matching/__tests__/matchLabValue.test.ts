import { describe, expect, it } from 'vitest';
import { findMentionedLabValue, matchLabValue } from '../matchLabValue.ts';

function matchId(query) {
  return matchLabValue(query)?.labValue.id ?? null;
}

describe('matchLabValue', () => {
  it.each([
    ['%', 'lymphocytes-percent'],
    ['/nl', 'lymphocytes-absolute'],
  ])('chooses the lymphocyte count by the unit %s', (unit, expectedId) => {
    expect(matchId({ name: 'Lymphozyten', unit })).toBe(expectedId);
  });

  it('takes a shared name for the blood value by default', () => {
    expect(matchId({ name: 'Glucose', unit: 'mg/dl' })).toBe('glucose');
  });

  it('takes a shared name for the urine value in a urine section', () => {
    expect(matchId({ name: 'Glucose', unit: 'mg/dl', specimen: 'urine' })).toBe('urine-glucose');
  });

  it('proposes no blood value in a urine section', () => {
    expect(matchId({ name: 'Kalium', unit: 'mmol/l', specimen: 'urine' })).toBeNull();
  });

  it('ignores specimen and method words', () => {
    expect(matchId({ name: 'Ferritin i.S. (ECLIA)', unit: 'ng/ml' })).toBe('ferritin');
  });

  it('marks a misspelled name as uncertain', () => {
    expect(matchLabValue({ name: 'Ferrltin', unit: 'ng/ml' })).toMatchObject({
      labValue: { id: 'ferritin' },
      isCertain: false,
    });
  });

  it('does not take vitamin B2 for a misspelling', () => {
    expect(matchId({ name: 'Vitamin B2', unit: 'µg/l' })).toBeNull();
  });

  it.each([
    ['Kalzium', 'mmol/l', 'calcium'],
    ['Ca++', 'mmol/l', 'calcium-ionised'],
    ['Serum urea level', 'mmol/L', 'urea'],
    ['Harnstoff-N', 'mg/dl', 'bun'],
    ['Aspartato aminotransferasa (AST/GOT)', 'U/L', 'ast'],
    ['GPT (ALAT) 37°C', 'U/l', 'alt'],
    ['Zink S, ICP-MS', 'µg/l', 'zinc'],
    ['Conc. media de Hb corp.', 'g/dL', 'mchc'],
    ['Alkal. Phosph.', 'U/l', 'alkaline-phosphatase'],
    ['SEX HORMONE BINDING GLOB', 'nmol/L', 'shbg'],
    ['Colesterol-HDL / suero', 'mg/dL', 'hdl-cholesterol'],
    ['Calcium (korrigiert) (Arsenazo)', 'mmol/l', 'calcium-corrected'],
    ['Natrium i.U.', 'mmol/l', 'urine-sodium'],
    ['Neutrophile Gran. rel.', '%', 'neutrophils-percent'],
    ['Ac. Anti Tiroperoxidasa', 'UI/mL', 'tpo-antibodies'],
    ['Hemoglobina glicosilada (A1c)', 'mmol/mol', 'hba1c-ifcc'],
    ['Colesterol HDL', '', 'hdl-cholesterol'],
    ['D-Dimer', 'ng/ml', 'd-dimer'],
  ])('is certain of "%s" in %s', (name, unit, expectedId) => {
    expect(matchLabValue({ name, unit })).toMatchObject({
      labValue: { id: expectedId },
      isCertain: true,
    });
  });

  it.each([
    ['HDL/LDL', ''],
    ['IDL-Cholesterin', 'mg/dl'],
    ['Oxidiertes LDL', 'mg/dl'],
    ['Vitamin K', 'µg/l'],
    ['Kreatin', 'mg/dl'],
    ['Vitamine', 'µmol/l'],
    ['DHEA', 'ng/ml'],
    ['Cortisol (Speichel)', 'ng/ml'],
    ['Magnesium im Vollblut', 'mmol/l'],
    ['B-Lymphozyten', '%'],
    ['Hämoglobin S', '%'],
    ['BSG (2. Stunde)', 'mm'],
    ['Gliadin-Antikörper (IgA)', 'U/ml'],
    ['Gamma-Globulin', 'g/dl'],
  ])('proposes nothing for the related analyte "%s" in %s', (name, unit) => {
    expect(matchId({ name, unit })).toBeNull();
  });

  it('prefers the specimen in the name to that of the section', () => {
    expect(matchId({ name: 'Glucemia', unit: 'mg/dl', specimen: 'urine' })).toBe('glucose');
  });
});

describe('identifying numbers and letters', () => {
  it.each([
    ['CD3 lymphocytes', '/µl'],
    ['CD3+ T-Lymphozyten', '/µl'],
    ['Linfocitos T CD3', '/µl'],
    ['T-Zellen', '/µl'],
    ['Vitamin B', 'pg/ml'],
  ])('proposes nothing for "%s", which lacks the identifier of the lab value', (name, unit) => {
    expect(matchId({ name, unit })).toBeNull();
  });

  it.each([
    ['Complement C5', 'mg/dl'],
    ['Vitamin B7', 'pg/ml'],
    ['Free T2', 'pg/ml'],
    ['IgG4', 'g/l'],
    ['CA 72-4', 'U/ml'],
    ['Insulin-like growth factor II', 'ng/ml'],
    ['Cystatin A', 'mg/l'],
    ['Vitamin D 2', 'ng/ml'],
  ])('proposes nothing for "%s", which has another identifier', (name, unit) => {
    expect(matchId({ name, unit })).toBeNull();
  });

  it.each([
    ['Lymphozyten (CD3)', '/µl'],
    ['Lymphocytes (CD19+)', '%'],
    ['Lymphocytes, CD19', '%'],
    ['IgG (IgG1)', 'g/l'],
    ['Vitamin D (D2)', 'ng/ml'],
  ])('proposes nothing for "%s", whose remark has another identifier', (name, unit) => {
    expect(matchId({ name, unit })).toBeNull();
  });

  it.each([
    ['CD3 lymphocytes', '%'],
    ['B-Lymphozyten', '%'],
    ['HDL2 cholesterol', 'mg/dl'],
    ['Apolipoprotein B-48', 'mg/dl'],
  ])('finds no mentioned lab value in "%s", which adds an identifier', (name, unit) => {
    expect(findMentionedLabValue({ name, unit })).toBeNull();
  });

  it.each([
    ['CD3+CD4+ lymphocytes', '/µl', 'cd4-cells'],
    ['T-Helferzellen (CD3+/CD4+)', '/µl', 'cd4-cells'],
    ['T helper lymphocytes', '/µl', 'cd4-cells'],
    ['Vitamin D (D2+D3)', 'ng/ml', 'vitamin-d'],
    ['Ferritin (cobas e801)', 'ng/ml', 'ferritin'],
    ['IL6, Luminex', 'pg/ml', 'interleukin-6'],
    ['Haptoglobin S', 'g/l', 'haptoglobin'],
    ['Vitamn B12', 'pg/ml', 'vitamin-b12'],
  ])('proposes the lab value that "%s" identifies', (name, unit, expectedId) => {
    expect(matchId({ name, unit })).toBe(expectedId);
  });

  it.each([
    ['GPT (ALAT) 1)', 'U/l', 'alt'],
    ['Freies T4 (fT4) ²', 'ng/dl', 'free-t4'],
    ['Eisen (Fe2+)', 'µg/dl', 'iron'],
    ['GGT (GGT2)', 'U/l', 'ggt'],
    ['eGFR (CKD-EPI21)', 'ml/min/1.73m2', 'egfr'],
    ['Lymphocytes (CD45+)', '/µl', 'lymphocytes-absolute'],
  ])('ignores the number in "%s", which selects no other analyte', (name, unit, expectedId) => {
    expect(matchId({ name, unit })).toBe(expectedId);
  });

  it.each([
    ['Ferritin 1)', 'ng/ml', 'ferritin'],
    ['ALT with P5P', 'U/l', 'alt'],
    ['Calcio Arsenazo III', 'mg/dl', 'calcium'],
    ['Kreatinin Jaffé Gen.2', 'mg/dl', 'creatinine'],
    ['L-Thyroxin frei', 'ng/dl', 'free-t4'],
  ])('finds the mentioned lab value in "%s"', (name, unit, expectedId) => {
    expect(findMentionedLabValue({ name, unit })?.id).toBe(expectedId);
  });
});
