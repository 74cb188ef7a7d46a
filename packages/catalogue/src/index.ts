export * from './data.ts';
export * from './lookup.ts';
export type { Category, LabValue, RangeSource } from './schema.ts';
export { findLabValuesByName } from './matching/findByName.ts';
export * from './matching/matchLabValue.ts';
export { getSpecimenGroup, type SpecimenGroup } from './matching/specimen.ts';
export * from './search.ts';
export { hasQualifier } from './matching/nameWords.ts';
