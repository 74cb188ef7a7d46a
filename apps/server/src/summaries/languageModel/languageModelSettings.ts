import { z } from 'zod';
import { parseEnvironment } from '../../parseEnvironment.ts';

export interface LanguageModelSettings {
  /** The root of an OpenAI-compatible API, such as `https://llm.example.org/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

const variablesSchema = z.object({
  LLM_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }),
  LLM_MODEL: z.string('must be set together with LLM_BASE_URL'),
  LLM_API_KEY: z.string().optional(),
});

/** Returns null if no `LLM_` variable is set. Throws if the set ones are incomplete or invalid. */
export function readLanguageModelSettings(
  environment: NodeJS.ProcessEnv,
): LanguageModelSettings | null {
  if (!Object.keys(variablesSchema.shape).some((name) => environment[name])) return null;

  const variables = parseEnvironment(variablesSchema, environment);
  return {
    baseUrl: variables.LLM_BASE_URL,
    model: variables.LLM_MODEL,
    apiKey: variables.LLM_API_KEY,
  };
}
