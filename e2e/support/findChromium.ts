import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATH = '/Applications/Chromium.app/Contents/MacOS/Chromium';

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`, if the file exists. */
export function findChromium(): string | undefined {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const commandPaths = PATH.split(path.delimiter).flatMap((directory) =>
    COMMAND_NAMES.map((name) => path.join(directory, name)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...commandPaths, MACOS_PATH];
  return candidates.find((candidate) => existsSync(candidate));
}
