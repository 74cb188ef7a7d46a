import { getPatient, type EffectiveRange } from '../ranges/effectiveRange.ts';
import type { Verdict } from '../ranges/verdict.ts';
import { findChange } from '../record/change.ts';
import { selectContextForDate } from '../record/context.ts';
import type { EvaluatedRecord, Measurement } from '../record/evaluateRecord.ts';
import type { AccountSnapshot } from '../schemas/accountSnapshot.ts';
import type { Comparator, IsoDate, Sex } from '../schemas/common.ts';
import type { ContextEntry, ContextKind } from '../schemas/context.ts';
import type { Fasting } from '../schemas/draw.ts';
import type { CustomLabValue } from '../schemas/labValue.ts';

export interface SummaryChange {
  previousDate: IsoDate;
  previousValue: number;
  previousVerdict: Verdict;
  difference: number;
}

export interface SummaryValue {
  /** The catalogue key. Null for a custom value, which has `customName` instead. */
  labValueId: string | null;
  customName: string | null;
  value: number;
  comparator: Comparator | null;
  unit: string;
  /** In `unit`. Null if no range applies, which includes a result whose unit differs. */
  range: EffectiveRange | null;
  verdict: Verdict;
  change: SummaryChange | null;
}

export interface SummaryContextEntry {
  kind: ContextKind;
  text: string;
  weightKg: number | null;
  drugCode: string | null;
}

/** Everything that a summary generator receives. It holds nothing that identifies the user. */
export interface SummaryInput {
  drawDate: IsoDate;
  fasting: Fasting;
  /** Completed years on `drawDate`. Null, like `sex`, until the profile is set up. */
  ageYears: number | null;
  sex: Sex | null;
  values: SummaryValue[];
  context: SummaryContextEntry[];
}

/** Orders by JSON text, so that the order in which records are stored has no effect. */
function sortByContent<Item>(items: Item[]): Item[] {
  const itemTexts = items.map((item) => JSON.stringify(item));
  return itemTexts.sort().map((itemText) => JSON.parse(itemText) as Item);
}

function buildSummaryValue(
  measurement: Measurement,
  record: EvaluatedRecord,
  customValues: CustomLabValue[],
): SummaryValue {
  const { result, verdict, range } = measurement;
  const change = findChange(measurement, record);
  return {
    labValueId: result.labValueId,
    customName: customValues.find(({ id }) => id === result.customLabValueId)?.name ?? null,
    value: result.value,
    comparator: result.comparator,
    unit: result.unit,
    range: verdict === 'unit_differs' ? null : range,
    verdict,
    change: change && {
      previousDate: change.previous.draw.date,
      previousValue: change.previous.result.value,
      previousVerdict: change.previous.verdict,
      difference: change.difference,
    },
  };
}

/** Omits the validity dates: a lifelong condition starts on the birth date. */
function buildSummaryContext(entries: ContextEntry[], drawDate: IsoDate): SummaryContextEntry[] {
  return selectContextForDate(entries, drawDate).map(({ kind, text, numberValue, drugCode }) => ({
    kind,
    text,
    weightKg: numberValue,
    drugCode,
  }));
}

/**
 * Returns the facts about one draw, or null if `record` has no draw `drawId`. `record` is the
 * evaluation of `snapshot`. The result is the same in every language and on every device.
 */
export function buildSummaryInput(
  snapshot: Pick<AccountSnapshot, 'profile' | 'customValues' | 'contextEntries'>,
  record: EvaluatedRecord,
  drawId: string,
): SummaryInput | null {
  const evaluatedDraw = record.draws.find(({ draw }) => draw.id === drawId);
  if (evaluatedDraw === undefined) return null;

  const { draw, measurements } = evaluatedDraw;
  const patient = getPatient(snapshot.profile, draw.date);
  const values = measurements.map((measurement) =>
    buildSummaryValue(measurement, record, snapshot.customValues),
  );
  return {
    drawDate: draw.date,
    fasting: draw.fasting,
    ageYears: patient && Math.floor(patient.ageYears),
    sex: patient && patient.sex,
    values: sortByContent(values),
    context: sortByContent(buildSummaryContext(snapshot.contextEntries, draw.date)),
  };
}
