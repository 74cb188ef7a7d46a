import type { z } from 'zod';
import { idSchema, revisionFields, revisionUpdateFields } from './common.ts';
import { resultCreationSchema, resultSchema, resultUpdateSchema } from './result.ts';

/** A result as `/results` serves it. `revisionId` is the revision of its draw. */
export const drawResultSchema = resultSchema.extend({ drawId: idSchema, ...revisionFields });
export type DrawResult = z.infer<typeof drawResultSchema>;

export const drawResultCreationSchema = resultCreationSchema.safeExtend({
  drawId: idSchema,
  ...revisionFields,
});

/** `id` must be the id in the path. */
export const drawResultUpdateSchema = resultUpdateSchema.safeExtend(revisionUpdateFields);
