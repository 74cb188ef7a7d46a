import { categories, findLabValuesByName } from '@venula/catalogue';
import { foldText } from '@venula/domain';
import { findSpecimen } from '../records/findSpecimen.ts';
import type { Row } from './sheet.ts';

const CATEGORY_NAMES = categories.flatMap(({ names }) => Object.values(names).map(foldText));
/** The first letters of each word in a category's name, so that "Leberwerte" matches "Leber". */
const CATEGORY_STEMS = CATEGORY_NAMES.flatMap((name) => name.match(/[a-z]{4,}/g) ?? []).map(
  (word) => word.slice(0, 5),
);

/**
 * Returns the text of a row that opens a section, such as "Urine" or "Thyroid", or null. A lab
 * value that was never measured also stands alone in its row, and must not end a urine section.
 */
export function findSectionHeading(row: Row): string | null {
  const [cell, secondCell] = row.filter((cell) => cell !== '');
  if (typeof cell !== 'string' || secondCell !== undefined) return null;
  const foldedText = foldText(cell);
  if (CATEGORY_NAMES.includes(foldedText)) return cell;
  const namesSection =
    findSpecimen(cell) !== null || CATEGORY_STEMS.some((stem) => foldedText.startsWith(stem));
  return namesSection && findLabValuesByName(cell).length === 0 ? cell : null;
}
