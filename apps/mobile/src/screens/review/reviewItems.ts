import {
  needsGroupAttention,
  type EvaluatedGroup,
  type EvaluatedLine,
  type OmittedLine,
} from '@venula/domain';

interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type ReviewItem = { key: string } & (
  | { type: 'group'; evaluatedGroup: EvaluatedGroup }
  | { type: 'line'; evaluatedLine: EvaluatedLine; position: RowPosition }
  | { type: 'omittedTitle' }
  | { type: 'omittedLine'; omittedLine: OmittedLine; position: RowPosition }
);

function getPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function listGroupItems(evaluatedGroup: EvaluatedGroup, isFiltered: boolean): ReviewItem[] {
  const lines = evaluatedGroup.lines.filter((line) => !isFiltered || line.needsAttention);
  if (isFiltered && lines.length === 0 && !needsGroupAttention(evaluatedGroup)) return [];
  const lineItems = lines.map((evaluatedLine, index): ReviewItem => ({
    type: 'line',
    key: `line ${evaluatedLine.line.key}`,
    evaluatedLine,
    position: getPosition(index, lines.length),
  }));
  return [
    { type: 'group', key: `group ${evaluatedGroup.group.key}`, evaluatedGroup },
    ...lineItems,
  ];
}

/** Flattens the review for a virtualised list. `isFiltered` keeps only what needs attention. */
export function listReviewItems(
  groups: EvaluatedGroup[],
  omittedLines: OmittedLine[],
  isFiltered: boolean,
): ReviewItem[] {
  const groupItems = groups.flatMap((group) => listGroupItems(group, isFiltered));
  if (omittedLines.length === 0) return groupItems;
  const omittedItems = omittedLines.map((omittedLine, index): ReviewItem => ({
    type: 'omittedLine',
    key: `omitted ${index}`,
    omittedLine,
    position: getPosition(index, omittedLines.length),
  }));
  return [...groupItems, { type: 'omittedTitle', key: 'omitted' }, ...omittedItems];
}
