import {
  foldText,
  getEpochDay,
  inferDateOrder,
  type DateOrder,
  type DateReadings,
} from '@venula/domain';
import { joinCellTexts, type Line } from '../cells/cell.ts';
import type { DateKind } from './dateLabels.ts';

interface LabelledDate {
  kind: DateKind;
  readings: DateReadings;
}

const PROCESSING_KINDS: DateKind[] = ['collection', 'receipt', 'report'];
/** Swapping day and month moves dates that are days apart at least 28 days apart. */
const MAX_PROCESSING_DAY_COUNT = 20;

const US_ADDRESS =
  /\b[A-Z][a-z]+,? [A-Z]{2},? \d{5}\b|\b[A-Z]+, [A-Z]{2} \d{5}\b|\bCLIA ?(?:#|ID|No)|\bNPI\b/;
const GERMAN_OR_SPANISH_WORD =
  /\b(?:fecha|paciente|resultados?|referencia|muestra|edad|unidades|glucosa|laboratorio|ergebnis|einheit|befund|referenzbereich|datum|entnahme)\b/;
const COMMONWEALTH_WORD = /\b(?:nhs|haem\w+|oestradiol|nabl|nata|india|pvt)\b/;

function countProcessingDays(dates: LabelledDate[], order: DateOrder): number {
  const days = dates
    .filter(({ kind }) => PROCESSING_KINDS.includes(kind))
    .map(({ readings }) => readings[order])
    .filter((date) => date !== null)
    .map(getEpochDay);
  return Math.max(...days) - Math.min(...days);
}

/** Collection, receipt and report lie within days of each other under the right order only. */
function inferOrderFromProcessingTime(dates: LabelledDate[]): DateOrder | null {
  const fitsDayFirst = countProcessingDays(dates, 'dayFirst') <= MAX_PROCESSING_DAY_COUNT;
  const fitsMonthFirst = countProcessingDays(dates, 'monthFirst') <= MAX_PROCESSING_DAY_COUNT;
  if (fitsDayFirst === fitsMonthFirst) return null;
  return fitsDayFirst ? 'dayFirst' : 'monthFirst';
}

function inferOrderFromLocale(lines: Line[]): DateOrder | null {
  const text = lines.map((line) => joinCellTexts(line.cells)).join('\n');
  const foldedText = foldText(text);
  const isDayFirst = GERMAN_OR_SPANISH_WORD.test(foldedText) || COMMONWEALTH_WORD.test(foldedText);
  const isMonthFirst = US_ADDRESS.test(text);
  if (isDayFirst) return 'dayFirst';
  return isMonthFirst ? 'monthFirst' : null;
}

/** Infers the order of day and month from the dates themselves, else from address and language. */
export function inferDocumentDateOrder(dates: LabelledDate[], lines: Line[]): DateOrder | null {
  return (
    inferDateOrder(dates.map(({ readings }) => readings)) ??
    inferOrderFromLocale(lines) ??
    inferOrderFromProcessingTime(dates)
  );
}
