import { getAgeYears } from '../dates/calendar.ts';
import type { LabValueDefinition } from '../labValueDefinition.ts';
import type { IsoDate, Sex } from '../schemas/common.ts';
import type { Profile } from '../schemas/profile.ts';
import { hasBound, type Range, type RangeRule } from '../schemas/range.ts';

export interface EffectiveRange extends Range {
  origin: 'override' | 'custom' | 'catalogue';
}

/** The patient on the date of a draw. */
export interface Patient {
  sex: Sex;
  ageYears: number;
}

export interface RangeInputs {
  definition: LabValueDefinition;
  override: Range | null;
  /** Null while the profile is not set up. */
  patient: Patient | null;
}

export function getPatient(
  { sex, birthDate }: Pick<Profile, 'sex' | 'birthDate'>,
  date: IsoDate,
): Patient | null {
  if (sex === null || birthDate === null) return null;
  return { sex, ageYears: getAgeYears(birthDate, date) };
}

/** Returns the rule for the patient's sex and age, with sex `any` as the fallback. */
export function findRangeRule(rules: RangeRule[], { sex, ageYears }: Patient): RangeRule | null {
  const rulesForAge = rules.filter(
    (rule) => rule.ageMinYears <= ageYears && ageYears < rule.ageMaxYears,
  );
  return (
    rulesForAge.find((rule) => rule.sex === sex) ??
    rulesForAge.find((rule) => rule.sex === 'any') ??
    null
  );
}

/** Returns the first that exists: the override, a custom value's own range, the catalogue rule. */
export function findEffectiveRange(inputs: RangeInputs): EffectiveRange | null {
  const { definition, override, patient } = inputs;
  if (override !== null) return { low: override.low, high: override.high, origin: 'override' };

  const { customRange } = definition;
  if (customRange && hasBound(customRange)) return { ...customRange, origin: 'custom' };

  const rule = patient && findRangeRule(definition.rangeRules, patient);
  return rule && { low: rule.low, high: rule.high, origin: 'catalogue' };
}
