import {
  contextEntrySchema,
  customLabValueSchema,
  drawSchema,
  hasBound,
  hasOrderedBounds,
  languageSchema,
  rangeOverrideSchema,
  refineContextSchema,
  resultUpdateSchema,
  type Result,
} from '@venula/domain';
import { z } from 'zod';

export const EXPORT_FORMAT = 'venula-export';
/** Raise it for a change that an older release would misread, and keep reading every older version. */
export const EXPORT_FORMAT_VERSION = 1;

const backupDrawSchema = drawSchema
  .omit({ revisionId: true })
  .extend({ results: z.array(resultUpdateSchema) });
export type BackupDraw = z.infer<typeof backupDrawSchema>;

const backupCustomValueSchema = customLabValueSchema
  .omit({ revisionId: true })
  .refine(hasOrderedBounds);
export type BackupCustomValue = z.infer<typeof backupCustomValueSchema>;

/** The part of an export that an import restores. Its ids belong to the exporting account. */
const accountBackupSchema = z.object({
  draws: z.array(backupDrawSchema),
  customValues: z.array(backupCustomValueSchema),
  overrides: z.array(
    rangeOverrideSchema
      .pick({ labValueId: true, low: true, high: true })
      .refine(hasBound)
      .refine(hasOrderedBounds),
  ),
  contextEntries: z.array(refineContextSchema(contextEntrySchema.omit({ revisionId: true }))),
});
export type AccountBackup = z.infer<typeof accountBackupSchema>;

export const accountExportSchema = accountBackupSchema.extend({
  formatVersion: z.literal(EXPORT_FORMAT_VERSION),
  profile: z.object({ language: languageSchema }),
});

/** A result as the exporting account stored it. */
export interface ResultOrigin {
  draw: BackupDraw;
  result: Result;
  customValue: BackupCustomValue | null;
}
