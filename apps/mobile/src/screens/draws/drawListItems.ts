import { getYear, type EvaluatedDraw } from '@venula/domain';

export type DrawListItem =
  | { type: 'year'; key: string; year: number }
  | { type: 'draw'; key: string; evaluatedDraw: EvaluatedDraw; isFirst: boolean; isLast: boolean };

/** Flattens `draws`, which are sorted by date, into list items with a heading before each year. */
export function createDrawListItems(draws: EvaluatedDraw[]): DrawListItem[] {
  const years = draws.map(({ draw }) => getYear(draw.date));
  return draws.flatMap((evaluatedDraw, index): DrawListItem[] => {
    const year = getYear(evaluatedDraw.draw.date);
    const isFirst = years[index - 1] !== year;
    const isLast = years[index + 1] !== year;
    const row = {
      type: 'draw',
      key: evaluatedDraw.draw.id,
      evaluatedDraw,
      isFirst,
      isLast,
    } as const;
    return isFirst ? [{ type: 'year', key: String(year), year }, row] : [row];
  });
}
