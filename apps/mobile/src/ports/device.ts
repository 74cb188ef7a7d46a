import type { ThemePreference } from '@venula/domain';

export type HapticKind = 'selection' | 'success' | 'error';

export interface Device {
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  /** Applies `theme` to the platform's own dialogs, pickers and scroll indicators. */
  setTheme: (theme: ThemePreference) => void;
  playHaptic: (kind: HapticKind) => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
}
