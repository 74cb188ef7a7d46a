import { acceptsUnit } from '@venula/catalogue';
import { foldText } from '@venula/domain';
import { hasComparator } from '../cells/cell.ts';
import { isResultLabel } from '../cells/vocabulary.ts';
import type { Reading } from './reading.ts';

const MAX_UNKNOWN_NAME_WORD_COUNT = 9;
/** A longer number without unit and range is that of an order or a patient. */
const MAX_BARE_NUMBER_LENGTH = 5;
const DOSE_UNIT =
  /^(?:[mµu]?g|mcg|i\.? ?[eu]\.?|u\.? ?i\.?|tabl?\w*|comp\w*|caps?\w*|kaps\w*)(?![\p{L}/])/iu;
/** In font sizes: the distance between two rows of one table. */
const MAX_ROW_DISTANCE = 3;

/** Patient data, vital signs and the tiers of interpretation tables, which resemble rows. */
const NON_ANALYTE_NAME = new RegExp(
  String.raw`^(?:${[
    'age|alter|edad|sexo?|(?:korper)?(?:gewicht|grosse)|weight|height|peso|talla|estatura|bmi|imc|body mass|waist|hip|cintura|taille',
    'blood pressure|blutdruck|presion arterial|tension|s[yi]stoli\\w+|diastoli\\w+|puls[eo]?|heart rate|frecuencia|temperatur[ae]?|rr|bp',
    'tel\\w*fon\\w*|tel|fax|phone|seite|page|pagina|hoja|auftrag\\w*|folio|patient\\w*|paciente|total a pagar|summe|betrag|control$|testigo',
    '(?:very |muy |sehr |near |casi |above |moderately )?(?:optim\\w+|desirable|deseable|borderline|limitrofe|grenzwertig|high|low|alt[oa]|baj[oa]|hoch|niedrig|elevad[oa]|erhoht\\w*|normal\\w*|moderad[oa]|moderate)(?: (?:high|alto|risk|riesgo|risiko))?$',
    'risk|riesgo|risiko|(?:in)?suf+icien\\w+|deficien\\w+|toxi\\w+|(?:schwerer |leichter )?mangel|(?:pre|pra|non-? ?|no )?diabet\\w+|ziel\\w*|target|goal|objetivo|graubereich',
    'stage|stadium|estadio|g[1-5][ab]?|(?:\\w+ )?trimest\\w+|(?:\\w+ )?trimenon|fase|\\w+ phase|foll?i[ck]+[ue]l\\w+ ?(?:phase)?$|luteal\\w*|ovula\\w+|(?:post|pre|pra)?-?menopaus\\w+',
    'm[ae]n|women|males?|females?|manner|frauen|hombres?|mujer(?:es)?|varones|adult\\w*|erwachsene|kinder|children|ninos|(?:non-? ?|nicht|no )?(?:smokers?|raucher|fumador\\w*)',
    'note|nota|hinweis|comment\\w*|comentario\\w*|kommentar|bem|bemerkung|observacion\\w*|interpreta\\w+|beurteilung',
  ].join('|')})(?![\p{L}\d])`,
  'u',
);

function hasKnownNameEvidence({ record, result, match, unit }: Reading): boolean {
  if (result.isInResultPosition || result.range !== null) return true;
  if (unit !== '') return true;
  return (
    match?.isCertain === true &&
    (acceptsUnit(match.labValue, '') ||
      (record.row.name.length > 3 && result.valueCell.startsSegment))
  );
}

function hasUnknownNameEvidence({
  record,
  result,
  unit,
  comparator,
  printedRange,
}: Reading): boolean {
  const name = foldText(record.name);
  const wordCount = name.split(' ').length;
  if (!/\p{L}.*[\p{L}\d]/u.test(name) || wordCount > MAX_UNKNOWN_NAME_WORD_COUNT) return false;
  if (NON_ANALYTE_NAME.test(name)) return false;
  const hasRange = printedRange !== null || result.range?.isConditional === true;
  if (result.isInResultPosition && result.valueCell.startsSegment)
    return hasRange || unit !== '' || result.valueCell.text.length <= MAX_BARE_NUMBER_LENGTH;
  if (result.isInResultPosition || hasRange)
    return unit !== '' || (hasRange && result.valueCell.startsSegment);
  return comparator === null && unit.includes('/') && wordCount <= 3;
}

/** "Vitamin D 1000 IE" and "Magnesium 300 mg" prescribe what other lines measure. */
function isDose({ record, result, unit }: Reading): boolean {
  const { cells } = record.row;
  const nextCell = cells[cells.indexOf(result.valueCell) + 1];
  return unit === '' && DOSE_UNIT.test(nextCell?.text ?? '');
}

/** A table of goals or tiers has only limits, where a result would have a number of its own. */
function isTierRow({ record, result, comparator, unit }: Reading): boolean {
  if (comparator === null) return false;
  const hasOwnUnit = record.row.cells.some((cell) => cell.kind === 'unit');
  const isLabelled = record.row.cells.some((cell) => isResultLabel(cell.text));
  if (record.row.name === '') return !hasOwnUnit && !isLabelled && !result.range?.unit;
  if (result.isInResultPosition && unit !== '') return false;
  const cells = record.row.cells.filter((cell) => cell.kind === 'range' || hasComparator(cell));
  return cells.length > 2 || (!result.isInResultPosition && unit === '');
}

function isLabResult(reading: Reading): boolean {
  if (isTierRow(reading) || isDose(reading)) return false;
  return reading.match === null ? hasUnknownNameEvidence(reading) : hasKnownNameEvidence(reading);
}

/** A number under an unknown name, without range or concentration, needs known results near it. */
function hasSupport(reading: Reading, knownReadings: Reading[]): boolean {
  if (reading.match !== null || reading.result.range !== null || reading.unit.includes('/'))
    return true;
  const { line } = reading.record.row;
  const knownLines = knownReadings
    .map(({ record }) => record.row.line)
    .filter(({ pageNumber }) => pageNumber === line.pageNumber);
  if (reading.unit !== '') return knownLines.length > 0;
  return knownLines.some(
    (other) =>
      other.top < line.top &&
      line.top - other.top <= MAX_ROW_DISTANCE * line.fontSize &&
      Math.abs(other.left - line.left) < line.fontSize,
  );
}

/** Separates results from the other numbers of a report: comments, goals, tiers and patient data. */
export function selectLabResults(readings: Reading[]): Reading[] {
  const results = readings.filter(isLabResult);
  const knownResults = results.filter(({ match }) => match !== null);
  return results.filter((reading) => hasSupport(reading, knownResults));
}
