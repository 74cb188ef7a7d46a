import { MIN_PASSWORD_LENGTH } from '@venula/domain';

// The keyboard and autofill settings of the credential fields.

/** Password managers file a password under the field that is marked as the user name. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
} as const;

export const MAIL_CODE_INPUT_PROPS = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;
