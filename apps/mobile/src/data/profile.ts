import { MAX_PINNED_LAB_VALUE_COUNT, type Profile, type ProfileChanges } from '@venula/domain';
import { useMemo } from 'react';
import { useOptionalSnapshot, useSnapshot } from './account';
import { useAccountGetter } from './contexts';
import type { AccountStore } from './core/accountStore';
import { buildProfileUpdate } from './core/buildMutations';
import { grantAiConsent } from './core/directRequests';

export function useProfile(): Profile {
  return useSnapshot().profile;
}

export function useOptionalProfile(): Profile | null {
  return useOptionalSnapshot()?.profile ?? null;
}

interface ProfileActions {
  updateProfile: (changes: Omit<ProfileChanges, 'aiConsent'>) => Promise<void>;
  /** Beyond `MAX_PINNED_LAB_VALUE_COUNT`, the oldest pin gives way. */
  setPinned: (labValueId: string, isPinned: boolean) => Promise<void>;
}

async function setPinned(account: AccountStore, id: string, isPinned: boolean): Promise<void> {
  const currentIds = account.getState().snapshot?.profile.pinnedLabValueIds ?? [];
  const otherIds = currentIds.filter((otherId) => otherId !== id);
  const ids = isPinned ? [...otherIds, id] : otherIds;
  const pinnedLabValueIds = ids.slice(-MAX_PINNED_LAB_VALUE_COUNT);
  await account.enqueueMutation(buildProfileUpdate({ pinnedLabValueIds }));
}

export function useProfileActions(): ProfileActions {
  const getAccount = useAccountGetter();
  return useMemo(
    () => ({
      updateProfile: async (changes) => getAccount().enqueueMutation(buildProfileUpdate(changes)),
      setPinned: (labValueId, isPinned) => setPinned(getAccount(), labValueId, isPinned),
    }),
    [getAccount],
  );
}

export type AiConsentState = 'neverAsked' | 'off' | 'on';

interface AiConsent {
  state: AiConsentState;
  /** Needs a connection. */
  grantConsent: () => Promise<void>;
  /** Records a refusal or a withdrawal. It applies at once, offline as well. */
  withdrawConsent: () => Promise<void>;
}

function getAiConsentState(profile: Profile | null): AiConsentState {
  if (profile?.aiConsent) return 'on';
  return profile?.aiConsentAt ? 'off' : 'neverAsked';
}

export function useAiConsent(): AiConsent {
  const getAccount = useAccountGetter();
  const state = getAiConsentState(useOptionalProfile());
  return useMemo(
    () => ({
      state,
      grantConsent: () => grantAiConsent(getAccount()),
      withdrawConsent: () => getAccount().enqueueMutation(buildProfileUpdate({ aiConsent: false })),
    }),
    [state, getAccount],
  );
}
