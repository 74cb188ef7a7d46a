export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface Device {
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  playHaptic: (kind: HapticKind) => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
}
