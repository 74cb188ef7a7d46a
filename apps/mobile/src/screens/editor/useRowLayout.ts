import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../design-system';

const MIN_SINGLE_LINE_WIDTH = 375;
const UNIT_WIDTH = 66;

/** The field's sizes, with the longest number that fits it and the longest word that fits beside it. */
const FIELD_SIZES = [
  { width: 88, maxTextLength: 5, maxWordLength: 13 },
  { width: 112, maxTextLength: 7, maxWordLength: 10 },
];

type ColumnSize = { width: number } | { flex: number };

interface RowLayout {
  /** The name stands above the controls, because it has no room beside them. */
  isStacked: boolean;
  fieldSize: ColumnSize;
  unitSize: ColumnSize;
}

/** Lays a row out so that neither `name` breaks within a word nor the typed `text` is cut off. */
export function useRowLayout(name: string, text: string): RowLayout {
  const { isTextLarge, hasTwoColumns } = useLayout();
  const { width } = useWindowDimensions();
  if (isTextLarge) return { isStacked: true, fieldSize: { flex: 3 }, unitSize: { flex: 2 } };

  const unitSize = { width: UNIT_WIDTH };
  const wordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  const size = FIELD_SIZES.find(
    ({ maxTextLength, maxWordLength }) =>
      text.length <= maxTextLength && (hasTwoColumns || wordLength <= maxWordLength),
  );
  if (size === undefined || width < MIN_SINGLE_LINE_WIDTH) {
    return { isStacked: true, fieldSize: { flex: 1 }, unitSize };
  }
  return { isStacked: false, fieldSize: { width: size.width }, unitSize };
}
