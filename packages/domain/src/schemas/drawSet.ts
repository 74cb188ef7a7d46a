import { z } from 'zod';
import { idSchema } from './common.ts';
import { contextEntryCreationSchema } from './context.ts';
import { drawCreationSchema } from './draw.ts';
import { customLabValueCreationSchema, rangeOverrideCreationSchema } from './labValue.ts';
import { resultCreationSchema } from './result.ts';

/** A result that joins a stored draw. */
export const appendedResultSchema = resultCreationSchema.safeExtend({ drawId: idSchema });
export type AppendedResult = z.infer<typeof appendedResultSchema>;

/**
 * A confirmed import, written in one transaction. Only a Venula export carries `overrides` and
 * `contextEntries`; an override that the account already has is kept.
 */
export const drawSetSchema = z.object({
  customValues: z.array(customLabValueCreationSchema).default([]),
  draws: z.array(drawCreationSchema).default([]),
  appendedResults: z.array(appendedResultSchema).default([]),
  overrides: z.array(rangeOverrideCreationSchema).default([]),
  contextEntries: z.array(contextEntryCreationSchema).default([]),
});
export type DrawSet = z.infer<typeof drawSetSchema>;
