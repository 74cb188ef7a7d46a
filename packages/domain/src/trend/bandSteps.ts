import { addDays, addYears, getAgeYears } from '../dates/calendar.ts';
import type { LabValueDefinition } from '../labValueDefinition.ts';
import { findEffectiveRange, getPatient, type EffectiveRange } from '../ranges/effectiveRange.ts';
import type { IsoDate } from '../schemas/common.ts';
import type { Profile } from '../schemas/profile.ts';
import type { Range, RangeRule } from '../schemas/range.ts';
import type { DateSpan } from './periods.ts';

/** A part of the band with one range. The next step starts on this step's `end`. */
export interface BandStep extends DateSpan {
  range: EffectiveRange;
}

interface BandInputs {
  definition: LabValueDefinition;
  override: Range | null;
  profile: Pick<Profile, 'sex' | 'birthDate'>;
}

/** Searches with `getAgeYears`, so that the band and the verdicts change on the same day. */
function findFirstDateAtAge(birthDate: IsoDate, ageYears: number): IsoDate {
  let date = addYears(birthDate, Math.floor(ageYears));
  while (getAgeYears(birthDate, date) < ageYears) date = addDays(date, 1);
  return date;
}

/** Returns the dates after the start of `span` on which a rule starts or stops applying, in order. */
function listRuleChangeDates(rules: RangeRule[], birthDate: IsoDate, span: DateSpan): IsoDate[] {
  const startAge = getAgeYears(birthDate, span.start);
  const endAge = getAgeYears(birthDate, span.end);
  return rules
    .flatMap((rule) => [rule.ageMinYears, rule.ageMaxYears])
    .filter((ageYears) => startAge < ageYears && ageYears <= endAge)
    .map((ageYears) => findFirstDateAtAge(birthDate, ageYears))
    .sort();
}

export function haveSameBounds(first: Range | null, second: Range | null): boolean {
  return first?.low === second?.low && first?.high === second?.high;
}

/** Returns the effective range over `span`, oldest first. Dates without a range have no step. */
export function getBandSteps(
  span: DateSpan,
  { definition, override, profile }: BandInputs,
): BandStep[] {
  const changeDates =
    profile.birthDate === null
      ? []
      : listRuleChangeDates(definition.rangeRules, profile.birthDate, span);
  const samples = [span.start, ...changeDates].map((date) => ({
    date,
    range: findEffectiveRange({ definition, override, patient: getPatient(profile, date) }),
  }));
  const changes = samples.filter(
    ({ range }, index) => !haveSameBounds(range, samples[index - 1]?.range ?? null),
  );
  return changes.flatMap(({ date, range }, index) =>
    range === null ? [] : [{ start: date, end: changes[index + 1]?.date ?? span.end, range }],
  );
}
