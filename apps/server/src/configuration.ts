import { IMPORT_LIMITS } from '@venula/domain';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { DEFAULT_ATTEMPT_LIMITS, type AttemptLimits } from './attempts/attemptLimits.ts';
import type { SmtpSettings } from './mail/smtpMailer.ts';
import { parseEnvironment } from './parseEnvironment.ts';

const roleSchema = z.enum(['all', 'api', 'worker']);
const logLevelSchema = z.enum(['debug', 'info', 'warn', 'error', 'silent']);

export interface ServerSettings {
  host: string;
  /** 0 takes any free port. */
  port: number;
  role: z.infer<typeof roleSchema>;
  trustedProxies: string[];
  databasePoolSize: number;
  extractionConcurrency: number;
  importTimeoutMs: number;
  cleanupIntervalMs: number;
  attemptLimits: AttemptLimits;
}

export type ServerConfiguration = Partial<ServerSettings> & { databaseUrl: string };

export const DEFAULT_SETTINGS: ServerSettings = {
  host: '127.0.0.1',
  port: 3000,
  role: 'all',
  trustedProxies: [],
  databasePoolSize: 10,
  extractionConcurrency: 2,
  importTimeoutMs: IMPORT_LIMITS.timeoutMs,
  cleanupIntervalMs: 5000,
  attemptLimits: DEFAULT_ATTEMPT_LIMITS,
};

const addressListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine(
    (addresses) => addresses.every((text) => ipaddr.isValid(text) || ipaddr.isValidCIDR(text)),
    'must be a comma-separated list of IP addresses or CIDR ranges',
  );

const countSchema = z.coerce.number().int().min(1);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp(s):// URL' }),
  MAIL_FROM: z.email('must be an e-mail address'),
  HOST: z.string().default(DEFAULT_SETTINGS.host),
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_SETTINGS.port),
  ROLE: roleSchema.default(DEFAULT_SETTINGS.role),
  TRUSTED_PROXIES: addressListSchema.default(DEFAULT_SETTINGS.trustedProxies),
  DATABASE_POOL_SIZE: countSchema.default(DEFAULT_SETTINGS.databasePoolSize),
  EXTRACTION_CONCURRENCY: countSchema.default(DEFAULT_SETTINGS.extractionConcurrency),
  LOG_LEVEL: logLevelSchema.default('info'),
});

interface EnvironmentConfiguration {
  server: ServerConfiguration;
  smtp: SmtpSettings;
  logLevel: z.infer<typeof logLevelSchema>;
}

export function readConfiguration(environment: NodeJS.ProcessEnv): EnvironmentConfiguration {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    server: {
      databaseUrl: variables.DATABASE_URL,
      host: variables.HOST,
      port: variables.PORT,
      role: variables.ROLE,
      trustedProxies: variables.TRUSTED_PROXIES,
      databasePoolSize: variables.DATABASE_POOL_SIZE,
      extractionConcurrency: variables.EXTRACTION_CONCURRENCY,
    },
    smtp: { url: variables.SMTP_URL, from: `Venula <${variables.MAIL_FROM}>` },
    logLevel: variables.LOG_LEVEL,
  };
}
