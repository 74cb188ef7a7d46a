import type { Language, ThemePreference } from '@venula/domain';
import { useMemo } from 'react';
import { useAppField, useAppStore } from './contexts';
import type { Preferences } from './storage/secureItems';

interface PreferenceControls extends Preferences {
  setLanguage: (language: Language) => Promise<void>;
  setTheme: (theme: ThemePreference) => Promise<void>;
}

/** Works for visitors too. While signed in, a change is also an edit of the profile. */
export function usePreferences(): PreferenceControls {
  const app = useAppStore();
  const preferences = useAppField('preferences');
  return useMemo(
    () => ({
      ...preferences,
      setLanguage: (language) => app.changePreferences({ language }),
      setTheme: (theme) => app.changePreferences({ theme }),
    }),
    [app, preferences],
  );
}
