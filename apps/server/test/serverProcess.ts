import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './testServer.ts';

const MAIN_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url));
const SCRIPTED_MAIN_PATH = fileURLToPath(new URL('./scriptedWorkerMain.ts', import.meta.url));

function spawnNode(modulePath, environment) {
  const child = spawn(process.execPath, [modulePath], { env: { ...process.env, ...environment } });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  return {
    output,
    waitForExit: () => exitCodePromise,
    waitForUrl: () => waitUntil(() => output.stdout.match(/listening at (http:[^"]+)/)[1]),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}

/** Runs the production entry point in a process of its own. */
export function spawnServer(environment) {
  return spawnNode(MAIN_PATH, {
    PORT: '0',
    ROLE: 'api',
    DATABASE_POOL_SIZE: '3',
    MAIL_FROM: 'venula@example.org',
    ...environment,
  });
}

/** Runs a worker with `scriptedExtraction.ts` and one slot a queue, in a process of its own. */
export function spawnScriptedWorker(databaseUrl) {
  return spawnNode(SCRIPTED_MAIN_PATH, { DATABASE_URL: databaseUrl });
}
