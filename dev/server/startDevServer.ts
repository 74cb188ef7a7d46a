import cors from '@fastify/cors';
import {
  createLogger,
  createSummaryGenerator,
  scaleAttemptLimits,
  startServer,
  type RunningServer,
  type ServerAdapters,
  type ServerConfiguration,
} from '@venula/server';
import { createConsoleMailer } from './consoleMailer.ts';

/** Browser tests register hundreds of users from one address. */
const ATTEMPT_LIMIT_FACTOR = 1000;

export type DevServerOptions = ServerConfiguration & Partial<ServerAdapters>;

const registerCors: ServerAdapters['registerPlugins'] = async (server) => {
  await server.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 600,
  });
};

/** Starts the production API and worker, with CORS for the preview and mail on the terminal. */
export function startDevServer(options: DevServerOptions): Promise<RunningServer> {
  const completeOptions = {
    attemptLimits: scaleAttemptLimits(ATTEMPT_LIMIT_FACTOR),
    logger: createLogger('warn'),
    mailer: createConsoleMailer(),
    summaryGenerator: createSummaryGenerator(null),
    registerPlugins: registerCors,
    ...options,
  };
  return startServer(completeOptions, completeOptions);
}
