import { z } from 'zod';
import {
  createTextSchema,
  describeIssue,
  idSchema,
  isoDateSchema,
  revisionFields,
  revisionUpdateFields,
  timestampSchema,
} from './common.ts';
import { resultCreationSchema, resultSchema, resultUpdateSchema } from './result.ts';

export const MAX_REASON_LENGTH = 200;
export const MAX_RESULTS_PER_DRAW = 500;

export const fastingSchema = z.enum(['yes', 'no', 'unknown']);
export type Fasting = z.infer<typeof fastingSchema>;

export const drawSourceSchema = z.enum(['manual', 'photo', 'pdf', 'migration']);
export type DrawSource = z.infer<typeof drawSourceSchema>;

const drawFields = {
  date: isoDateSchema,
  reason: createTextSchema(MAX_REASON_LENGTH),
  fasting: fastingSchema,
  source: drawSourceSchema,
};

export const drawSchema = z.object({
  id: idSchema,
  ...revisionFields,
  ...drawFields,
  createdAt: timestampSchema,
  results: z.array(resultSchema),
});
export type Draw = z.infer<typeof drawSchema>;

function hasUniqueResultIds({ results }: { results: { id: string }[] }): boolean {
  return new Set(results.map((result) => result.id)).size === results.length;
}

const uniqueResultIdsIssue = describeIssue('duplicate_id', 'results');

export const drawCreationSchema = z
  .object({
    id: idSchema,
    ...revisionFields,
    ...drawFields,
    results: z.array(resultCreationSchema).max(MAX_RESULTS_PER_DRAW),
  })
  .refine(hasUniqueResultIds, uniqueResultIdsIssue);
export type DrawCreation = z.infer<typeof drawCreationSchema>;

export const drawUpdateSchema = z
  .object({
    ...revisionUpdateFields,
    ...drawFields,
    results: z.array(resultUpdateSchema).max(MAX_RESULTS_PER_DRAW),
  })
  .refine(hasUniqueResultIds, uniqueResultIdsIssue);
export type DrawUpdate = z.infer<typeof drawUpdateSchema>;
