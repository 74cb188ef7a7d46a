import { contextKindSchema, rangeFields } from '@venula/domain';
import { z } from 'zod';
import criticalRangeData from './data/critical-ranges.json' with { type: 'json' };
import groupData from './data/groups.json' with { type: 'json' };
import influenceData from './data/influences.json' with { type: 'json' };
import measureData from './data/measures.json' with { type: 'json' };
import plainMeaningData from './data/plain-meanings.json' with { type: 'json' };
import questionData from './data/questions.json' with { type: 'json' };
import relationData from './data/relations.json' with { type: 'json' };
import subjectData from './data/subjects.json' with { type: 'json' };

const textSchema = z.strictObject({ de: z.string(), en: z.string(), es: z.string() });

/** A lab value with a verdict, such as `ferritin:low`. */
const findingKeySchema = z.string().regex(/^[a-z0-9-]+:(low|in_range|high)$/);

/** Holds if the draw has at least one key of every inner list. */
const conditionSchema = findingKeySchema.array().array();

const groupSchema = z.strictObject({
  id: z.string(),
  categoryIds: z.string().array(),
  /** Takes precedence over the `categoryIds` of any group. The most informative value is first. */
  labValueIds: z.string().array(),
  title: textSchema,
  /** The fallbacks for a group that matches no plain meaning and no question. */
  purpose: textSchema,
  question: textSchema,
});
export type Group = z.infer<typeof groupSchema>;

const groupTextSchema = z.strictObject({
  groupId: z.string(),
  when: conditionSchema,
  text: textSchema,
});
export type GroupText = z.infer<typeof groupTextSchema>;

const influenceSchema = z.strictObject({
  kind: contextKindSchema,
  atcPrefixes: z.string().array().default([]),
  /** Folded. Each matches the start of a word in the entry's text. */
  keywords: z.string().array().default([]),
  findings: findingKeySchema.array(),
  text: textSchema,
});
export type Influence = z.infer<typeof influenceSchema>;

const measureSchema = z.strictObject({
  when: conditionSchema,
  isForAdults: z.boolean().default(false),
  text: textSchema,
});

/** In the order of presentation. The last group holds the custom values. */
export const GROUPS = groupSchema.array().parse(groupData);
/** How a sentence names each lab value: in the nominative, with its article. */
export const SUBJECTS = z
  .record(z.string(), textSchema.extend({ isPlural: z.boolean().default(false) }))
  .parse(subjectData);
export const PLAIN_MEANINGS = groupTextSchema.array().parse(plainMeaningData);
export const RELATIONS = groupTextSchema.array().parse(relationData);
export const QUESTIONS = groupTextSchema.array().parse(questionData);
export const INFLUENCES = influenceSchema.array().parse(influenceData);
export const MEASURES = measureSchema.array().parse(measureData);
/** In the catalogue unit. A result outside should not wait for a routine appointment. */
export const CRITICAL_RANGES = z.record(z.string(), z.object(rangeFields)).parse(criticalRangeData);
