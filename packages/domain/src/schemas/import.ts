import { z } from 'zod';
import { comparatorSchema, idSchema, isoDateSchema } from './common.ts';
import { printedRangeSchema } from './range.ts';

export const IMPORT_LIMITS = {
  maxFileBytes: 25 * 1024 * 1024,
  maxFileCount: 10,
  maxPdfPageCount: 50,
  maxOcrPageCount: 10,
  maxImagePixelCount: 60_000_000,
  timeoutMs: 60_000,
} as const;

export const importWarningCodeSchema = z.enum([
  /** The name matched only approximately, or fits several lab values. */
  'uncertain_match',
  /** Two readings of the number disagree, or its characters were hard to read. */
  'uncertain_value',
  /** The unit was unreadable and is inferred, or does not fit the lab value. */
  'uncertain_unit',
  /** The separator may be a decimal or a thousands separator. */
  'ambiguous_number',
  /** Outside the catalogue's plausibility limits. */
  'implausible_value',
  /** Far outside the printed range, without a flag from the laboratory. */
  'far_from_printed_range',
  /** The printed flag contradicts the number and the printed range. */
  'flag_mismatch',
  /** The document has another number for the same lab value and date. */
  'conflicting_values',
  /** The date is an order, receipt or report date, or was hard to read. */
  'uncertain_date',
  /** Day and month can be swapped; see `alternativeDrawDate`. */
  'ambiguous_date',
  'missing_date',
]);
export type ImportWarningCode = z.infer<typeof importWarningCodeSchema>;

export const importCandidateSchema = z.object({
  drawDate: isoDateSchema.nullable(),
  alternativeDrawDate: isoDateSchema.nullable(),
  rawName: z.string(),
  rawText: z.string(),
  value: z.number(),
  comparator: comparatorSchema.nullable(),
  unit: z.string(),
  printedRange: printedRangeSchema.nullable(),
  proposedLabValueId: z.string().nullable(),
  /** The initial decision: `accept` with a proposal, `skip` without. */
  decision: z.enum(['accept', 'change', 'skip', 'custom']),
  /** From 1, counted across the uploaded files. Null for a file without pages. */
  pageNumber: z.int().nullable(),
  warnings: z.array(z.object({ code: importWarningCodeSchema })),
});
export type ImportCandidate = z.infer<typeof importCandidateSchema>;

/** A line that names a lab value but yields no number. The review lists it as not imported. */
export const omittedLineSchema = z.object({
  rawText: z.string(),
  reason: z.enum(['text_result', 'unreadable']),
});
export type OmittedLine = z.infer<typeof omittedLineSchema>;

export const extractedReportSchema = z.object({
  candidates: z.array(importCandidateSchema),
  omittedLines: z.array(omittedLineSchema),
  unreadPageNumbers: z.array(z.int()),
});
export type ExtractedReport = z.infer<typeof extractedReportSchema>;

export const importFailureCodeSchema = z.enum([
  'file_too_large',
  'too_many_files',
  'too_many_pages',
  'too_many_scanned_pages',
  'image_too_large',
  'image_too_small',
  'image_blurred',
  'unsupported_file_type',
  'password_protected',
  'corrupt_file',
  'no_values_found',
  'extraction_timeout',
  'extraction_failed',
]);
export type ImportFailureCode = z.infer<typeof importFailureCodeSchema>;

export const importProgressSchema = z.object({ readPageCount: z.int(), pageCount: z.int() });
export type ImportProgress = z.infer<typeof importProgressSchema>;

/** The lists are empty unless `state` is `review`. */
export const importStatusSchema = extractedReportSchema.extend({
  id: idSchema,
  state: z.enum(['extracting', 'review', 'failed']),
  /** Null until a worker has opened the files. */
  progress: importProgressSchema.nullable(),
  failureCode: importFailureCodeSchema.nullable(),
});
export type ImportStatus = z.infer<typeof importStatusSchema>;
