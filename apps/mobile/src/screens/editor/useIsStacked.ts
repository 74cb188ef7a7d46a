import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../design-system';

const MIN_SINGLE_LINE_WIDTH = 375;
/** The longest word that fits beside the controls in a window of `MIN_SINGLE_LINE_WIDTH`. */
const MAX_WORD_LENGTH = 13;
const WIDE_WINDOW_WIDTH = 500;

/** Whether a row puts `name` above its controls, because it has no room beside them. */
export function useIsStacked(name: string): boolean {
  const { isTextLarge } = useLayout();
  const { width } = useWindowDimensions();
  if (isTextLarge || width < MIN_SINGLE_LINE_WIDTH) return true;
  const hasLongWord = name.split(/[\s-]/).some((word) => word.length > MAX_WORD_LENGTH);
  return hasLongWord && width < WIDE_WINDOW_WIDTH;
}
