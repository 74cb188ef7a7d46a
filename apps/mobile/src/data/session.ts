import type { Credentials, PasswordReset } from '@venula/domain';
import { useMemo } from 'react';
import { useOptionalSnapshot } from './account';
import { useAccountGetter, useAppField, useAppStore, useObservedField } from './contexts';
import * as auth from './core/auth';

export type SessionState =
  | { status: 'restoring' | 'signedOut' }
  | {
      status: 'signedIn';
      userId: string;
      email: string;
      /** The server refused the token. The record stays readable, and edits wait for a sign-in. */
      isExpired: boolean;
    };

/** Unlike `useSession`, it does not render its caller for each change of the record. */
export function useIsSessionRestored(): boolean {
  return useAppField('isRestored');
}

export function useSession(): SessionState {
  const isRestored = useIsSessionRestored();
  const session = useAppField('session');
  const isExpired = useObservedField(useAppField('account')?.client, 'isExpired') ?? false;
  const profileEmail = useOptionalSnapshot()?.profile.email;
  if (!isRestored) return { status: 'restoring' };
  if (session === null) return { status: 'signedOut' };
  const email = profileEmail ?? session.email;
  return { status: 'signedIn', userId: session.userId, email, isExpired };
}

interface AuthActions {
  registerAccount: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Discards pending edits, so the caller warns about them first. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  requestEmailVerification: (correctedEmail?: string) => Promise<void>;
  confirmEmailVerification: (code: string) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
  confirmPasswordReset: (reset: PasswordReset) => Promise<void>;
}

export function useAuthActions(): AuthActions {
  const app = useAppStore();
  const getAccount = useAccountGetter();
  return useMemo(
    () => ({
      registerAccount: (credentials) => auth.registerAccount(app, credentials),
      signIn: (credentials) => auth.signIn(app, credentials),
      signOut: () => auth.signOut(app),
      deleteAccount: () => auth.deleteAccount(app),
      requestEmailVerification: (email) => auth.requestEmailVerification(getAccount(), email),
      confirmEmailVerification: (code) => auth.confirmEmailVerification(getAccount(), code),
      requestPasswordReset: (email) => auth.requestPasswordReset(app, email),
      confirmPasswordReset: (reset) => auth.confirmPasswordReset(app, reset),
    }),
    [app, getAccount],
  );
}
