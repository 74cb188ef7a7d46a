import { findLabValue } from '../lookup.ts';
import type { LabValue } from '../schema.ts';

/** Lab values that reports name alike and tell apart by the unit, besides "-percent" and "-absolute". */
const VARIANT_IDS = [
  ['hba1c', 'hba1c-ifcc'],
  ['lipoprotein-a', 'lipoprotein-a-molar'],
  ['mch', 'mchc'],
  ['rdw-cv', 'rdw-sd'],
  ['quick', 'prothrombin-time'],
  ['ck-mb', 'ck-mb-mass'],
  ['urine-protein', 'urine-protein-24h'],
  ['urine-erythrocytes', 'urine-sediment-erythrocytes'],
  ['urine-leukocytes', 'urine-sediment-leukocytes'],
];

/** Returns the lab values that a name of `labValue` denotes in another unit. */
export function listUnitVariants({ id }: LabValue): LabValue[] {
  const countIds = ['-percent', '-absolute'].map((suffix) =>
    id.replace(/-(?:percent|absolute)$/, suffix),
  );
  const variantIds = VARIANT_IDS.find((ids) => ids.includes(id)) ?? countIds;
  return variantIds.filter((other) => other !== id).flatMap((other) => findLabValue(other) ?? []);
}
