import { appendToList } from '../appendToList.ts';
import {
  defineCustomLabValue,
  getMeasuredId,
  type LabValueDefinition,
} from '../labValueDefinition.ts';
import { getPatient } from '../ranges/effectiveRange.ts';
import { evaluateResult, type Evaluation } from '../ranges/evaluateResult.ts';
import { countVerdicts, type VerdictCounts } from '../ranges/verdict.ts';
import type { AccountSnapshot } from '../schemas/accountSnapshot.ts';
import type { Draw } from '../schemas/draw.ts';
import type { RangeOverride } from '../schemas/labValue.ts';
import type { Profile } from '../schemas/profile.ts';
import type { Result } from '../schemas/result.ts';

/** A result with its draw and its verdict. */
export interface Measurement extends Evaluation {
  result: Result;
  draw: Draw;
  definition: LabValueDefinition;
}

export interface EvaluatedDraw {
  draw: Draw;
  measurements: Measurement[];
  counts: VerdictCounts;
}

export interface EvaluatedRecord {
  /** Newest first. */
  draws: EvaluatedDraw[];
  /** The measurements of each catalogue or custom value by its id, oldest first. */
  histories: Map<string, Measurement[]>;
}

type RecordData = Pick<AccountSnapshot, 'draws' | 'customValues'> & {
  overrides: Pick<RangeOverride, 'labValueId' | 'low' | 'high'>[];
  profile: Pick<Profile, 'sex' | 'birthDate'>;
};

/** Orders by date, and within a date by creation, so that every device agrees on the latest draw. */
function compareDraws(first: Draw, second: Draw): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** A result whose lab value this release does not know stays visible, with no range. */
function defineUnknownLabValue(id: string, unit: string): LabValueDefinition {
  return { id, unit, decimals: 1, conversions: [], rangeRules: [] };
}

/** Derives every verdict of a record in one pass. Verdicts are never stored. */
export function evaluateRecord(
  { profile, draws, customValues, overrides }: RecordData,
  findCatalogueValue: (labValueId: string) => LabValueDefinition | null,
): EvaluatedRecord {
  const customDefinitions = new Map(
    customValues.map((customValue) => [customValue.id, defineCustomLabValue(customValue)]),
  );
  const overridesById = new Map(overrides.map((override) => [override.labValueId, override]));
  const histories = new Map<string, Measurement[]>();

  const evaluatedDraws = [...draws].sort(compareDraws).map((draw) => {
    const patient = getPatient(profile, draw.date);
    const measurements = draw.results.map((result) => {
      const id = getMeasuredId(result);
      const definition =
        findCatalogueValue(id) ??
        customDefinitions.get(id) ??
        defineUnknownLabValue(id, result.unit);
      const override = overridesById.get(id) ?? null;
      const { verdict, range } = evaluateResult(result, { definition, override, patient });
      return { result, draw, definition, verdict, range };
    });

    for (const measurement of measurements) {
      appendToList(histories, measurement.definition.id, measurement);
    }
    return { draw, measurements, counts: countVerdicts(measurements) };
  });

  return { draws: evaluatedDraws.reverse(), histories };
}
