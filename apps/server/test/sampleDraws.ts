import { labValues } from '@venula/catalogue';
import { findRangeRule } from '@venula/domain';
import {
  buildContextEntry,
  buildCustomLabValue,
  buildProfile,
  buildRangeOverride,
} from '@venula/domain/testing';
import { buildInput } from './summaryInputs.ts';

const zonulin = buildCustomLabValue();
const histamine = buildCustomLabValue({ name: 'Histamine', high: null });

function buildEntry(kind, text, drugCode = null) {
  return buildContextEntry({ kind, text, drugCode });
}

function buildMan(birthDate) {
  return buildProfile({ sex: 'male', birthDate });
}

/** Puts each of `selectedValues` above its range for a woman of 40, or below it if it is open. */
export function buildAbnormalResults(selectedValues) {
  const entries = selectedValues.flatMap(({ id, rangeRules }) => {
    const rule = findRangeRule(rangeRules, { sex: 'female', ageYears: 40 });
    if (rule === null) return [];
    const value = rule.high === null ? rule.low * 0.8 : rule.high * 1.1 + 0.01;
    return [[id, Number(value.toFixed(2))]];
  });
  return Object.fromEntries(entries);
}

/** Varied summary inputs, by what they exercise. */
export const SAMPLE_DRAWS = {
  'low iron with thyroid medication': buildInput(
    {
      ferritin: 7,
      haemoglobin: 11.2,
      mcv: 78,
      tsh: 4.6,
      'free-t4': 1.2,
      'vitamin-d': 34,
      crp: 1,
      sodium: 140,
    },
    {
      previous: { ferritin: 22, haemoglobin: 12.6, tsh: 2.9, 'vitamin-d': 14, sodium: 136 },
      contextEntries: [
        buildEntry('medication', 'Levothyroxine', 'H03AA01'),
        buildEntry('diet', 'Vegetarian'),
        buildContextEntry({ kind: 'weight', text: '', numberValue: 64.5 }),
      ],
    },
  ),
  'metabolic findings after a meal': buildInput(
    {
      glucose: 131,
      hba1c: 6.4,
      triglycerides: 320,
      'hdl-cholesterol': 34,
      'ldl-cholesterol': 148,
      alt: 68,
      ggt: 88,
      'uric-acid': 7.9,
      creatinine: 0.9,
    },
    {
      fasting: 'no',
      profile: buildMan('1968-02-01'),
      previous: { hba1c: 7.1, triglycerides: 240, 'ldl-cholesterol': 150, alt: 41 },
      contextEntries: [
        buildEntry('medication', 'Metformin 1000'),
        buildEntry('medication', 'Sortis'),
      ],
    },
  ),
  'everything in range': buildInput(
    { haemoglobin: 13.4, ferritin: 60, tsh: 1.8, glucose: 88 },
    { fasting: 'yes', previous: { ferritin: 11, tsh: 3.9 } },
  ),
  'own ranges': buildInput(
    { tsh: 3.1, ferritin: 45 },
    {
      overrides: [
        buildRangeOverride({ labValueId: 'tsh', low: 0.5, high: 2.5 }),
        buildRangeOverride(),
      ],
    },
  ),
  'only custom values': buildInput(
    {
      zonulin: { labValueId: null, customLabValueId: zonulin.id, value: 61 },
      histamine: { labValueId: null, customLabValueId: histamine.id, value: 0.8 },
    },
    { customValues: [zonulin, histamine] },
  ),
  'a child with an infection': buildInput(
    { leukocytes: 17.2, crp: 38, haemoglobin: 12.1, ggt: 70, homocysteine: 6 },
    { profile: buildMan('2018-09-01'), contextEntries: [buildEntry('condition', 'Bronchitis')] },
  ),
  'critical potassium with kidney findings': buildInput(
    { potassium: 6.3, creatinine: 1.9, egfr: 34, inr: 2.6, quick: 28, haemoglobin: 13.9 },
    {
      profile: buildMan('1944-05-01'),
      previous: { potassium: 4.9, creatinine: 1.5, egfr: 45, inr: 2.6 },
      contextEntries: [
        buildEntry('medication', 'Ramipril', 'C09AA05'),
        buildEntry('medication', 'Marcumar'),
      ],
    },
  ),
  'limits and other units': buildInput({
    tsh: { value: 0.01, comparator: '<' },
    'free-t4': 2.6,
    crp: { value: 10, comparator: '<' },
    glucose: { value: 5.1, unit: 'mmol/L' },
  }),
  'an athlete': buildInput(
    { 'creatine-kinase': 840, ast: 62, alt: 30, triglycerides: 168 },
    {
      fasting: 'yes',
      profile: buildMan('1996-01-01'),
      previous: { triglycerides: 230 },
      contextEntries: [buildEntry('activity', 'Marathon training')],
    },
  ),
  'forty findings': buildInput(
    Object.fromEntries(
      Object.entries(
        buildAbnormalResults(labValues.filter((_value, index) => index % 6 === 0)),
      ).slice(0, 40),
    ),
  ),
};
