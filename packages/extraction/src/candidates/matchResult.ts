import {
  findLabValue,
  getSpecimenGroup,
  matchLabValue,
  type LabValueMatch,
} from '@venula/catalogue';
import type { Section } from '../sections/sectionVocabulary.ts';

const ARTERIAL_IDS = new Set([
  'blood-ph',
  'pco2',
  'po2',
  'blood-gas-bicarbonate',
  'base-excess',
  'oxygen-saturation',
]);

/** Blood values whose names also occur in reports on urine, stool and other fluids. */
const SHARED_NAME_IDS = new Set(
  `haemoglobin erythrocytes leukocytes neutrophils-percent lymphocytes-percent monocytes-percent
   eosinophils-percent bilirubin-total amylase pancreatic-amylase creatinine urea bun uric-acid
   sodium potassium chloride calcium magnesium phosphate osmolality blood-ph lactate glucose ldh
   myoglobin cortisol aldosterone testosterone estradiol progesterone dhea-s metanephrine
   normetanephrine hcg zinc copper lead selenium total-protein albumin alpha-1-antitrypsin igg iga
   igm transferrin beta-2-microglobulin methylmalonic-acid c-peptide bile-acids
   free-kappa-light-chains free-lambda-light-chains`.split(/\s+/),
);

/** Whether `name` is measured only in blood, which ends a section on another specimen. */
export function isBloodOnlyName(name: string, unit: string): boolean {
  const match = matchLabValue({ name, unit });
  if (match === null || !match.isCertain) return false;
  return getSpecimenGroup(match.labValue) === 'blood' && !SHARED_NAME_IDS.has(match.labValue.id);
}

export function matchResult(name: string, unit: string, section: Section): LabValueMatch | null {
  const match = matchLabValue({ name, unit, specimen: section.specimen });
  if (match === null || section.bloodGas === null) return match;
  const labValue =
    match.labValue.id === 'bicarbonate' ? findLabValue('blood-gas-bicarbonate') : match.labValue;
  // The catalogue's blood gases are arterial, so venous ones must not match them.
  if (labValue === null || (section.bloodGas === 'venous' && ARTERIAL_IDS.has(labValue.id)))
    return null;
  return { ...match, labValue };
}
