export { scaleAttemptLimits } from './attempts/attemptLimits.ts';
export type { ServerConfiguration } from './configuration.ts';
export { createLogger } from './logger.ts';
export type { Mail, Mailer } from './mail/mailer.ts';
export { closeOnSignal, describeStartupError } from './processLifecycle.ts';
export { startServer, type RunningServer, type ServerAdapters } from './startServer.ts';
export { createSummaryGenerator } from './summaries/createSummaryGenerator.ts';
export { readLanguageModelSettings } from './summaries/languageModel/languageModelSettings.ts';
