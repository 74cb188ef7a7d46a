import { z } from 'zod';
import {
  idSchema,
  isoDateSchema,
  labValueIdSchema,
  languageSchema,
  sexSchema,
  timestampSchema,
} from './common.ts';

export const MAX_PINNED_LAB_VALUE_COUNT = 100;

export const themePreferenceSchema = z.enum(['system', 'light', 'dark']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

const editableFields = {
  birthDate: isoDateSchema,
  sex: sexSchema,
  language: languageSchema,
  theme: themePreferenceSchema,
  aiConsent: z.boolean(),
  /** Ids of catalogue values and of custom values. */
  pinnedLabValueIds: z.array(labValueIdSchema).max(MAX_PINNED_LAB_VALUE_COUNT),
};

export const profileSchema = z.object({
  userId: idSchema,
  email: z.string(),
  isEmailVerified: z.boolean(),
  ...editableFields,
  /** `birthDate` and `sex` are null until the profile is set up. */
  birthDate: isoDateSchema.nullable(),
  sex: sexSchema.nullable(),
  /** When the user last granted, refused or withdrew consent. Null if they were never asked. */
  aiConsentAt: timestampSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Carries only the changed fields, so that a stale device cannot restore `aiConsent`. */
export const profileChangesSchema = z.object(editableFields).partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const profileUpdateSchema = profileChangesSchema.extend({ revisionId: idSchema.optional() });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
