import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import createFastify from 'fastify';

const DEV_DIRECTORY = new URL('../../dev/', import.meta.url);

/** Builds and serves the preview, unless `PREVIEW_URL` names one that is already running. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  execSync('npm run export', { cwd: DEV_DIRECTORY, stdio: 'inherit' });
  const server = createFastify();
  await server.register(serveStatic, { root: fileURLToPath(new URL('dist', DEV_DIRECTORY)) });
  process.env.PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}
