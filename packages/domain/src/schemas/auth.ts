import { z } from 'zod';
import { idSchema, languageSchema } from './common.ts';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;
export const MAIL_CODE_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const mailCodeSchema = z.string().trim().length(MAIL_CODE_LENGTH).regex(/^\d+$/);

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  /** The initial language of the profile and of the verification mail. */
  language: languageSchema.default('en'),
});
export type Registration = z.infer<typeof registrationSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string(), userId: idSchema });
export type Session = z.infer<typeof sessionSchema>;

/** Requests a new code. With `email`, first corrects the address, which must be unverified. */
export const emailVerificationRequestSchema = z.object({ email: emailSchema.optional() });
export const emailVerificationSchema = z.object({ code: mailCodeSchema });

export const passwordResetRequestSchema = z.object({ email: emailSchema });
export const passwordResetSchema = z.object({
  email: emailSchema,
  code: mailCodeSchema,
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;
