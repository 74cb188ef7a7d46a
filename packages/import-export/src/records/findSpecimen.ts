import type { SpecimenGroup } from '@venula/catalogue';
import { foldText } from '@venula/domain';

const URINE =
  /urin(?:e|alysis|ary|status|sediment|werte|\b)|\borina\b|uroanalisis|\bharn(?:status)?\b/;
const OTHER_SPECIMEN = /stuhl|stool|\bheces\b|liquor|\bcsf\b|spinal fluid|speichel|saliva/;
const BLOOD = /blut|blood|sangre|serum|suero|plasma/;

/** Returns the specimen that a heading names, or null. Blood wins if it names several. */
export function findSpecimen(heading: string): SpecimenGroup | null {
  if (heading === '') return null;
  const foldedHeading = foldText(heading);
  if (BLOOD.test(foldedHeading)) return 'blood';
  if (URINE.test(foldedHeading)) return 'urine';
  return OTHER_SPECIMEN.test(foldedHeading) ? 'other' : null;
}
