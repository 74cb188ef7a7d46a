import { foldText } from '@venula/domain';
import { hasComparator, isLimitCell, type Cell } from '../cells/cell.ts';
import { isRangeLabel } from '../cells/vocabulary.ts';
import type { Columns } from '../tables/inferColumns.ts';
import { findLabel, findUnitAfter, getUnitText } from './rowCells.ts';

export interface RangeText {
  text: string;
  /** Empty if the range has no unit of its own. */
  unit: string;
  /** Whether it holds only for a sex, an age or a risk tier, which the report leaves open. */
  isConditional: boolean;
  /** Whether its row has results in several units, and may be the range of any of them. */
  isShared?: boolean;
}

const NORMAL_TIER =
  /(?:normal|deseable|desirable|optim\w+|recomend\w+|suficien\w+|sufficien\w+|adult\w*|erwachsene|ziel\w*|ideal) ?:?$/;
const ABNORMAL_TIER = /^\(?(?:(?:schwerer|severe) )?(?:mangel|defici|insuf|toxi)/;

function isConditional(label: Cell | undefined): boolean {
  if (label === undefined || NORMAL_TIER.test(foldText(label.text))) return false;
  return !isRangeLabel(label.text);
}

/** A tier can follow its limit: "< 20 Mangel" is not the range of a healthy person. */
function precedesAbnormalTier(cells: Cell[], cell: Cell): boolean {
  const nextCell = cells.slice(cells.indexOf(cell) + 1).find(({ kind }) => kind !== 'unit');
  return nextCell?.startsSegment === false && ABNORMAL_TIER.test(foldText(nextCell.text));
}

function joinLimits(low: Cell | undefined, high: Cell | undefined): string {
  if (low !== undefined && high !== undefined) return `${low.text} - ${high.text}`;
  if (low !== undefined) return hasComparator(low) ? low.text : `> ${low.text}`;
  return high === undefined || hasComparator(high) ? (high?.text ?? '') : `< ${high.text}`;
}

/** Two bare numbers are limits if their headings say so, or if both lie under the range heading. */
function findLimitPair(numbers: Cell[], columns: Columns): (Cell | undefined)[] {
  const findByRole = (role: string) => numbers.filter((cell) => columns.get(cell)?.role === role);
  const bareNumbers = findByRole('range').filter((cell) => !hasComparator(cell));
  return bareNumbers.length === 2 ? bareNumbers : [findByRole('low')[0], findByRole('high')[0]];
}

/** Finds the reference ranges among the cells of a row that are not results. */
export function findRanges(cells: Cell[], resultCells: Cell[], columns: Columns): RangeText[] {
  const otherCells = cells.filter((cell) => !resultCells.includes(cell));
  function createRangeText(cell: Cell, text: string): RangeText {
    const unit = getUnitText(findUnitAfter(cells, cell));
    const hasCondition = isConditional(findLabel(cells, cell)) || precedesAbnormalTier(cells, cell);
    return { text, unit, isConditional: hasCondition };
  }

  const [low, high] = findLimitPair(
    otherCells.filter(({ kind }) => kind === 'number'),
    columns,
  );
  const lastLimit = high ?? low;
  if (lastLimit !== undefined) return [createRangeText(lastLimit, joinLimits(low, high))];

  return otherCells.flatMap((cell) => {
    if (isLimitCell(cell)) return [createRangeText(cell, cell.text)];
    // Some practice systems print an upper limit as "- 50" or "-50".
    const hasDash = cell.text.startsWith('-') || cells[cells.indexOf(cell) - 1]?.text === '-';
    const isLimit = cell.kind === 'number' && hasDash && columns.get(cell)?.role !== 'other';
    return isLimit ? [createRangeText(cell, `< ${cell.text.replace('-', '')}`)] : [];
  });
}
