import type { LabValueDefinition } from '../labValueDefinition.ts';
import { labNumberSchema, unitSchema } from '../schemas/common.ts';
import type { Range } from '../schemas/range.ts';
import { convertResult } from '../units/convertResult.ts';
import { isDefinitionUnit } from '../units/convertUnit.ts';
import { isSameResult } from './isSameResult.ts';
import type { ReviewedResult, ReviewLine } from './review.ts';

type LineStatus =
  | 'new'
  | 'unmatched'
  /** The number or the unit exceeds what can be stored. */
  | 'invalid'
  | 'already_saved'
  /** The record has another result for the same lab value and date. */
  | 'conflict'
  | 'repeated';

/** The decisions under which a line of each status is saved. */
const INCLUDING_DECISIONS: Record<LineStatus, ReviewLine['decision'][]> = {
  new: ['default', 'keepBoth', 'keep'],
  conflict: ['keepBoth', 'keep'],
  already_saved: ['keep'],
  repeated: ['keep'],
  unmatched: [],
  invalid: [],
};

export interface LineContext {
  /** Null if the line has no match, or its custom value was deleted. */
  definition: LabValueDefinition | null;
  range: Range | null;
  /** The results that the record has for the same lab value and date. */
  storedResults: ReviewedResult[];
  /** An earlier line has the same lab value, date and result. */
  isRepeated: boolean;
}

export interface EvaluatedLine extends Pick<LineContext, 'definition' | 'storedResults'> {
  line: ReviewLine;
  status: LineStatus;
  /** What would be saved. */
  result: ReviewedResult;
  /** The result in the unit of the lab value, if it is not in that unit and can be converted. */
  conversion: ReviewedResult | null;
  isUnitDifferent: boolean;
  isIncluded: boolean;
  /** The user has yet to check or decide something. */
  needsAttention: boolean;
}

export function canStoreResult({ value, unit }: ReviewedResult): boolean {
  return labNumberSchema.safeParse(value).success && unitSchema.safeParse(unit).success;
}

function getStatus(result: ReviewedResult, context: LineContext): LineStatus {
  const { definition, range, storedResults, isRepeated } = context;
  if (!canStoreResult(result)) return 'invalid';
  if (definition === null) return 'unmatched';
  if (storedResults.some((stored) => isSameResult(result, stored, definition, range)))
    return 'already_saved';
  if (isRepeated) return 'repeated';
  return storedResults.length > 0 ? 'conflict' : 'new';
}

export function evaluateLine(line: ReviewLine, context: LineContext): EvaluatedLine {
  const { definition, range, storedResults } = context;
  const convertedResult = definition && convertResult(line.result, definition, range);
  const result = (line.isConverted && convertedResult) || line.result;
  const status = getStatus(result, context);

  const isIncluded = INCLUDING_DECISIONS[status].includes(line.decision);
  const needsDecision = status === 'unmatched' || status === 'invalid' || status === 'conflict';
  return {
    line,
    definition,
    storedResults,
    status,
    result,
    conversion: line.isConverted ? null : convertedResult,
    isUnitDifferent: definition !== null && !isDefinitionUnit(result.unit, definition),
    isIncluded,
    needsAttention: isIncluded
      ? line.warningCodes.length > 0
      : needsDecision && line.decision !== 'skip',
  };
}
