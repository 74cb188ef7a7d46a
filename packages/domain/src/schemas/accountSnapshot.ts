import { z } from 'zod';
import { contextEntrySchema } from './context.ts';
import { drawSchema } from './draw.ts';
import { customLabValueSchema, rangeOverrideSchema } from './labValue.ts';
import { profileSchema } from './profile.ts';
import { summarySchema } from './summary.ts';

/** All of a user's data. */
export const accountSnapshotSchema = z.object({
  profile: profileSchema,
  draws: z.array(drawSchema),
  customValues: z.array(customLabValueSchema),
  overrides: z.array(rangeOverrideSchema),
  contextEntries: z.array(contextEntrySchema),
  summaries: z.array(summarySchema),
});
export type AccountSnapshot = z.infer<typeof accountSnapshotSchema>;
