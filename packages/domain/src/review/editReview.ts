import { editResult, type ResultEdit } from '../record/editResult.ts';
import type { IsoDate } from '../schemas/common.ts';
import type { EvaluatedLine } from './evaluateLine.ts';
import type { LineWarningCode, Review, ReviewGroup, ReviewLine } from './review.ts';

export function mapLines(review: Review, mapLine: (line: ReviewLine) => ReviewLine): Review {
  const groups = review.groups.map((group) => ({ ...group, lines: group.lines.map(mapLine) }));
  return { ...review, groups };
}

export function updateLine(review: Review, key: number, changes: Partial<ReviewLine>): Review {
  return mapLines(review, (line) => (line.key === key ? { ...line, ...changes } : line));
}

export function updateGroup(review: Review, key: number, changes: Partial<ReviewGroup>): Review {
  const groups = review.groups.map((group) =>
    group.key === key ? { ...group, ...changes } : group,
  );
  return { ...review, groups };
}

export function setGroupDate(review: Review, key: number, date: IsoDate): Review {
  return updateGroup(review, key, { date, dateWarningCode: null });
}

/** Overrules only the present status, so that a line which becomes a duplicate later is skipped. */
export function includeLine(review: Review, { line, status }: EvaluatedLine): Review {
  if (status === 'new') return updateLine(review, line.key, { decision: 'default' });
  return updateLine(review, line.key, { decision: status === 'conflict' ? 'keepBoth' : 'keep' });
}

export function convertLines(review: Review, keys: Set<number>): Review {
  return mapLines(review, (line) => (keys.has(line.key) ? { ...line, isConverted: true } : line));
}

function listMatchWarnings(line: ReviewLine): LineWarningCode[] {
  return line.warningCodes.filter((code) => code === 'uncertain_match');
}

export function dismissValueWarnings(review: Review, line: ReviewLine): Review {
  return updateLine(review, line.key, { warningCodes: listMatchWarnings(line) });
}

/** Replaces what was read. `warningCodes`, which concern the typed number, replace those of the read one. */
export function editLineResult(
  review: Review,
  line: ReviewLine,
  edit: ResultEdit,
  warningCodes: LineWarningCode[] = [],
): Review {
  return updateLine(review, line.key, {
    result: editResult(line.result, edit),
    isConverted: line.isConverted && edit.unit === line.result.unit,
    decision: line.decision === 'skip' ? 'default' : line.decision,
    warningCodes: [...listMatchWarnings(line), ...warningCodes],
  });
}
