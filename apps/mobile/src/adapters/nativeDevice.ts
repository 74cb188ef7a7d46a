import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Linking, Platform } from 'react-native';
import { ignoreError } from '../data/core/errors';
import type { Device, HapticKind } from '../ports';

const IOS_NOTIFICATIONS = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

/** Unlike the vibrator, these follow the user's touch-feedback setting and need no permission. */
const ANDROID_HAPTICS = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Confirm,
  error: Haptics.AndroidHaptics.Reject,
};

function performHaptic(kind: HapticKind): Promise<void> {
  if (Platform.OS === 'android') return Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
  if (kind === 'selection') return Haptics.selectionAsync();
  return Haptics.notificationAsync(IOS_NOTIFICATIONS[kind]);
}

let keepAwakeCount = 0;

export const nativeDevice: Device = {
  openSystemSettings: () => Linking.openSettings(),

  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),

  playHaptic(kind) {
    performHaptic(kind).catch(ignoreError);
  },

  keepAwake() {
    // The screen stays on while any tag is active, so callers do not release each other's lock.
    keepAwakeCount += 1;
    const tag = `venula-${keepAwakeCount}`;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(ignoreError);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    };
  },
};
