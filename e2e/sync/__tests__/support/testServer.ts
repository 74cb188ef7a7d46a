import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createTestDatabase } from '@venula/server/testing';

const SERVER_MAIN_URL = new URL('./serverMain.ts', import.meta.url);

async function forkServer(options, timeZone) {
  const env = { ...process.env, TZ: timeZone };
  const child = fork(SERVER_MAIN_URL, [JSON.stringify(options)], { env, execArgv: [] });
  const exit = once(child, 'exit');
  const failure = exit.then(([code]) =>
    Promise.reject(new Error(`The server exited with ${code}`)),
  );
  const [url] = await Promise.race([once(child, 'message'), failure]);
  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  return { url, kill: killProcess };
}

/** Starts the real API in its own process, on its own database. `now` fixes the server's clock. */
export async function startTestServer({ timeZone = 'UTC', now } = {}) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  let serverProcess = await forkServer({ databaseUrl, port: 0, now }, timeZone);
  const { url } = serverProcess;
  return {
    url,
    databaseUrl,
    kill: () => serverProcess.kill(),
    async restart() {
      const port = Number(new URL(url).port);
      serverProcess = await forkServer({ databaseUrl, port, now }, timeZone);
    },
    async close() {
      await serverProcess.kill();
      await dropDatabase();
    },
  };
}
