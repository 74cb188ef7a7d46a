import { createLocalNoon, type IsoDate, type Language } from '@venula/domain';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

const LOCALES = { de, en: enGB, es };

/** Every style names the month, so that no reader can swap it with the day. */
const PATTERNS = {
  long: { de: 'd. MMMM yyyy', en: 'd MMMM yyyy', es: "d 'de' MMMM 'de' yyyy" },
  medium: { de: 'd. MMM yyyy', en: 'd MMM yyyy', es: 'd MMM yyyy' },
  monthYear: { de: 'MMM yyyy', en: 'MMM yyyy', es: 'MMM yyyy' },
  month: { de: 'LLL', en: 'LLL', es: 'LLL' },
  day: { de: 'd', en: 'd', es: 'd' },
};

export type DateStyle = keyof typeof PATTERNS;

export function formatDate(date: IsoDate, style: DateStyle, language: Language): string {
  return format(createLocalNoon(date), PATTERNS[style][language], { locale: LOCALES[language] });
}
