export * from './data.ts';
export * from './lookup.ts';
export type { Category, LabValue, RangeSource } from './schema.ts';
