import type { IsoDate } from '@venula/domain';
import { useWindowDimensions } from 'react-native';
import { SCREEN_MARGIN } from '../design-system';
import { useI18n } from '../i18n';

/** The average width of a character in the display text style. */
const CHARACTER_WIDTH = 18;

/** Returns a function that formats a date as a heading, abbreviated if it would wrap. */
export function useDateTitle(): (date: IsoDate) => string {
  const { formatDate } = useI18n();
  const { width } = useWindowDimensions();

  return (date) => {
    const longDate = formatDate(date, 'long');
    const fitsOneLine = longDate.length * CHARACTER_WIDTH <= width - 2 * SCREEN_MARGIN;
    return fitsOneLine ? longDate : formatDate(date, 'medium');
  };
}
