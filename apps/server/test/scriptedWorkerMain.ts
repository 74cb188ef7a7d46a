import { fileURLToPath } from 'node:url';
import { closeOnSignal, createLogger, createSummaryGenerator, startServer } from '../src/index.ts';

const configuration = {
  databaseUrl: process.env.DATABASE_URL,
  role: 'worker',
  port: 0,
  databasePoolSize: 2,
  extractionConcurrency: 1,
};
const adapters = {
  logger: createLogger('info'),
  mailer: { sendMail: () => Promise.reject(new Error('A worker sends no mail')) },
  summaryGenerator: createSummaryGenerator(null),
  extractionModulePath: fileURLToPath(new URL('./scriptedExtraction.ts', import.meta.url)),
};
closeOnSignal(await startServer(configuration, adapters));
