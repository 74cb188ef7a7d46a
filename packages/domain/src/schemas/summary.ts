import { z } from 'zod';
import { idSchema, languageSchema, timestampSchema } from './common.ts';

export const summaryDepthSchema = z.enum(['simple', 'explanatory', 'clinical']);
export type SummaryDepth = z.infer<typeof summaryDepthSchema>;

export const summaryRequestSchema = z.object({
  drawId: idSchema,
  depth: summaryDepthSchema,
  language: languageSchema,
});
export type SummaryRequest = z.infer<typeof summaryRequestSchema>;

/** One is stored per draw, depth and language; generating again replaces it. */
export const summarySchema = summaryRequestSchema.extend({
  id: idSchema,
  /** Plain text. A line that starts with `## ` is a heading, one with `- ` a list item. */
  text: z.string(),
  generator: z.enum(['language_model', 'rules']),
  /** Identifies the `SummaryInput` of `text`. The summary is outdated once it differs. */
  inputFingerprint: z.string(),
  createdAt: timestampSchema,
});
export type Summary = z.infer<typeof summarySchema>;
