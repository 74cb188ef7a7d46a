import { MAX_RAW_TEXT_LENGTH } from '@venula/domain';
import { z } from 'zod';
import { createUnreadableRecord, type SourceRecord } from '../records/sourceRecord.ts';
import { cleanText } from '../tables/sheet.ts';

/** A text that is blank when null or absent. */
export const textField = z
  .string()
  .nullish()
  .transform((text) => cleanText(text ?? ''));

/** A number or a text that is blank when null or absent. */
export const cellField = z
  .union([z.number(), z.string()])
  .nullish()
  .transform((cell) => (typeof cell === 'number' ? cell : cleanText(cell ?? '')));

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Lists an item that does not have the shape of its format, by its scalar fields. */
export function describeInvalidItem(item: unknown): SourceRecord {
  const scalars = Object.values(isObject(item) ? item : { item }).filter(
    (field) => typeof field === 'string' || typeof field === 'number',
  );
  return createUnreadableRecord(cleanText(scalars.join(' · ').slice(0, MAX_RAW_TEXT_LENGTH)));
}
