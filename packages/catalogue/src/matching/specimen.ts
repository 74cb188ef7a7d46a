import type { LabValue } from '../schema.ts';
import { normalizeName } from './normalizeName.ts';

/** Serum, plasma and whole blood are one group, because reports rarely tell them apart. */
export type SpecimenGroup = 'blood' | 'urine' | 'other';

const SPECIMEN_WORDS: [SpecimenGroup, RegExp][] = [
  [
    'urine',
    /\b(?:(?:random|spot|24 ?-?h\w*)[ -])?(?:\w*urin(?:e|ary|ari[oa]s?)?|orina|(?:spontan|sammel|morgen)?harn|(?:urin|harn)?sedimento?)\b(?: (?:random|spot|aislada|espontanea|al azar|ocasional))?|\bi\. ?u\b\.?|\((?:u|su)\)|^(?:u|uri)-(?=[a-z]{2})|[, ](?:u|ur|su)$/g,
  ],
  ['other', /\b(?:stuhl|stool|fa?ecal|fa?eces|heces|liquor|csf|lcr|speichel|saliva(?:ry|l)?)\b/g],
  ['blood', /\b(?:serum|suero|seric[oa]|plasma|blut|sangre|\w{3,}emia)\b|\bi\. ?[sp]\b/g],
];

export function getSpecimenGroup({ specimen }: LabValue): SpecimenGroup {
  return specimen === 'urine' || specimen === 'other' ? specimen : 'blood';
}

/** Splits "Kalium im Urin" into the analyte's name and its specimen. */
export function splitSpecimen(name: string): { analyte: string; specimen: SpecimenGroup | null } {
  const foldedName = normalizeName(name);
  for (const [specimen, pattern] of SPECIMEN_WORDS) {
    const analyte = foldedName.replace(pattern, ' ');
    if (analyte !== foldedName) return { analyte: specimen === 'blood' ? name : analyte, specimen };
  }
  return { analyte: name, specimen: null };
}

/** Minerals have other ranges in whole blood than in serum, for which the catalogue lists them. */
export function isWholeBloodVariant(name: string, labValue: LabValue): boolean {
  const namesWholeBlood =
    /vollblut|whole blood|sangre total|\bi\. ?vb\b|[ (](?:e|eb|hb|vb)(?:[,)]|$)/i.test(name);
  const isMineral = ['vitamins-minerals', 'electrolytes-blood-gases'].includes(labValue.categoryId);
  return (
    namesWholeBlood &&
    isMineral &&
    labValue.specimen === 'serum' &&
    !labValue.id.startsWith('vitamin')
  );
}
