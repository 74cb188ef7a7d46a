import { readConfiguration } from './configuration.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtpMailer.ts';
import { closeOnSignal, describeStartupError } from './processLifecycle.ts';
import { startServer } from './startServer.ts';
import { createSummaryGenerator } from './summaries/createSummaryGenerator.ts';
import { readLanguageModelSettings } from './summaries/languageModel/languageModelSettings.ts';

try {
  const configuration = readConfiguration(process.env);
  const server = await startServer(configuration.server, {
    logger: createLogger(configuration.logLevel),
    mailer: createSmtpMailer(configuration.smtp),
    summaryGenerator: createSummaryGenerator(readLanguageModelSettings(process.env)),
  });
  closeOnSignal(server);
} catch (error) {
  console.error(`Venula cannot start: ${describeStartupError(error)}`);
  process.exit(1);
}
