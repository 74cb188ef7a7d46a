import { isLabValueName } from '@venula/catalogue';
import { areUnitsEquivalent, foldText } from '@venula/domain';
import type { ReportRecord } from './readRecords.ts';

/** How many lines above a row the name that it continues can be. */
const MAX_PARENT_DISTANCE = 4;
/** Names that only qualify the one above: "Bilirubin", then "direkt". */
const QUALIFIER =
  /^[-(· ]*(?:total(?:es)?|gesamt|(?:in)?dire[ck]t[oa]?|(?:un|no )?[ck]onjug\w+|frei(?:es)?|free|libre|abs(?:olut[eo]?s?)?|rel(?:ativ[eo]?s?)?|ifcc|ngsp|dcct|si|korrigiert|corrected|corregido|ionisiert|ionico|ratio|actividad|porcentaje|tiempo|(?:valor|recuento) (?:absolut|relativ)o|entspricht|primera hora|1\S? (?:hora|stunde|std))[.)]*$/;
const OWN_QUALIFIER = /\b(?:total(?:es)?|gesamt|(?:in)?dire[ck]t[oa]?|relativ[eo]?s?)\b/gi;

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

/** Completes the name of a row that has none, or only a qualifier, from the records above it. */
export function inheritName(
  record: ReportRecord,
  recordsAbove: ReportRecord[],
): { name: string; source: ReportRecord } | null {
  if (record.results.length === 0) return null;
  const source = recordsAbove.slice(-MAX_PARENT_DISTANCE).findLast(({ name }) => name !== '');
  if (source === undefined) return null;
  if (record.name === '') {
    const isContinued = source.results.length > 0 && continuesRecord(record, source);
    return isContinued ? { name: source.name, source } : null;
  }
  if (!QUALIFIER.test(foldText(record.name))) return null;
  const baseName = source.name.replace(OWN_QUALIFIER, '').trim();
  const name = [`${baseName} ${record.name}`, `${baseName} (${record.name})`].find(isLabValueName);
  return name === undefined ? null : { name, source };
}
