import { isLabValueName } from '@venula/catalogue';
import { areUnitsEquivalent, foldText } from '@venula/domain';
import type { ReportRecord } from './readRecords.ts';

/** How many lines above a row the name that it continues can be. */
const MAX_PARENT_DISTANCE = 5;
/** Names that only qualify the one above: "Bilirubin", then "direkt". */
const QUALIFIER = new RegExp(
  `^[-(· ]*(?:${[
    String.raw`total(?:es)?|gesamt|(?:in)?dire[ck]t[oa]?|(?:un|no )?[ck]onjug\w+|frei(?:es)?|free|libre`,
    '(?:(?:valor|recuento) )?(?:abs(?:olut[eo]?s?)?|rel(?:ativ[eo]?s?)?)|ifcc|ngsp|dcct|si|entspricht',
    'korrigiert|corrected|corregido|ionisiert|ionico|ratio|actividad|porcentaje|tiempo|paciente|patient',
    String.raw`basal|nuchtern|fasting|(?:en )?ayun[oa]s?|(?:(?:nach|a los) )?(?:primera|\d+\S{0,3}) ?(?:h|horas?|hours?|stunden?|std|min\w*)`,
  ].join('|')})[.)]*$`,
);
const OWN_QUALIFIER = /\b(?:total(?:es)?|gesamt|(?:in)?dire[ck]t[oa]?|relativ[eo]?s?)\b/gi;
const GLUCOSE_TOLERANCE_TEST =
  /\bo?gtt\b|\bsog\b|\bp?ttog\b|glu[ck]o.*(?:toleran|belastung)|(?:toleran|curva|sobrecarga).*gl[ui]c/;

/** A nameless row repeats the record above in another unit, or for another date. */
function continuesRecord({ results }: ReportRecord, previous: ReportRecord): boolean {
  return results.every((result) =>
    previous.results.every(
      (other) =>
        other.drawDate?.date !== result.drawDate?.date ||
        (result.unit !== '' && !areUnitsEquivalent(other.unit, result.unit)),
    ),
  );
}

/** Returns the record whose name a nameless record shares. */
export function findContinuedRecord(
  record: ReportRecord,
  recordsAbove: ReportRecord[],
): ReportRecord | undefined {
  const source = recordsAbove
    .slice(-MAX_PARENT_DISTANCE)
    .findLast(({ name, results }) => results.length > 0 || isLabValueName(name));
  const hasResults = source !== undefined && source.results.length > 0 && record.results.length > 0;
  return hasResults && continuesRecord(record, source) ? source : undefined;
}

/** Completes a name that is only a qualifier with the name or title that it stands beneath. */
export function completeQualifier(name: string, recordsAbove: ReportRecord[]): string {
  if (!QUALIFIER.test(foldText(name))) return name;
  const parent = recordsAbove
    .slice(-MAX_PARENT_DISTANCE)
    .findLast(
      ({ row }) =>
        row.name !== '' &&
        !QUALIFIER.test(foldText(row.name)) &&
        !/^(?:control|testigo|inr)/i.test(row.name),
    );
  if (parent === undefined) return name;
  const isToleranceTest = GLUCOSE_TOLERANCE_TEST.test(foldText(parent.name));
  const baseName = isToleranceTest ? 'Glucose' : parent.name.replace(OWN_QUALIFIER, '').trim();
  const fullName = `${baseName} ${name}`;
  return [fullName, `${baseName} (${name})`].find(isLabValueName) ?? fullName;
}
