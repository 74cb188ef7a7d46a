import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- <outputDirectory> [--grep <scene name>]');
  process.exit(2);
}

const cliPath = fileURLToPath(import.meta.resolve('@playwright/test/cli'));
const { status } = spawnSync(
  process.execPath,
  [cliPath, 'test', '--project', 'screenshots', ...playwrightArguments],
  {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
