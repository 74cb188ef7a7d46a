import type { AttemptLimits } from './attempts/attemptLimits.ts';
import type { BackgroundTasks } from './backgroundTasks.ts';
import type { Database } from './database/database.ts';
import type { HttpServerOptions } from './http/httpServer.ts';
import type { ImportQueue } from './imports/importQueue.ts';
import type { Mailer } from './mail/mailer.ts';
import type { SummaryGenerator } from './summaries/summaryGenerator.ts';

export interface ServerDependencies extends HttpServerOptions {
  database: Database;
  mailer: Mailer;
  summaryGenerator: SummaryGenerator;
  importQueue: ImportQueue;
  backgroundTasks: BackgroundTasks;
  attemptLimits: AttemptLimits;
  importTimeoutMs: number;
}
