import { spawn, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { copyCanvasKit } from './copyCanvasKit.ts';

/** Expo needs none of its online services here. The caller's environment overrides these. */
const EXPO_DEFAULTS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI in the dev project, attached to this terminal. */
export function spawnExpo(expoArguments: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  copyCanvasKit();
  const cliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  return spawn(process.execPath, [cliPath, ...expoArguments], {
    cwd: new URL('..', import.meta.url),
    env: { ...EXPO_DEFAULTS, ...process.env, ...env },
    stdio: 'inherit',
  });
}
