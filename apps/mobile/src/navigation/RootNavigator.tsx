import type { ReactNode } from 'react';
import { useOptionalProfile, useSession } from '../data';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import { RootStack } from './RootStack';

/** Chooses the screens from the session and the profile, so no screen navigates after a sign-in. */
export function RootNavigator(): ReactNode {
  const session = useSession();
  const profile = useOptionalProfile();

  if (session.status !== 'signedIn') return <RootStack audience="visitor" />;
  // Without a cached record only a sign-in helps. Unlike a sign-out, it keeps the queue.
  if (profile === null && session.isExpired) return <RootStack audience="visitor" />;
  if (profile === null) return <AccountLoadingScreen />;
  const isProfileComplete = profile.sex !== null && profile.birthDate !== null;
  return <RootStack audience={isProfileComplete ? 'patient' : 'newUser'} />;
}
