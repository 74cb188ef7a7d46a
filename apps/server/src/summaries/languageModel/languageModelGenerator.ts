import { createTextSchema, type SummaryInput } from '@venula/domain';
import OpenAI from 'openai';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.ts';
import type { SummaryGenerator, SummaryOptions } from '../summaryGenerator.ts';
import { buildMessages } from './buildMessages.ts';
import type { LanguageModelSettings } from './languageModelSettings.ts';
import { citesUnknownMeasurement } from './measurementCheck.ts';

const DEFAULT_TIMEOUT_MS = 60_000;
const MAX_COMPLETION_TOKEN_COUNT = 4096;
const MAX_TEXT_LENGTH = 30_000;
const TEMPERATURE = 0.2;

/** Any other `finish_reason` means that the text was truncated or filtered. */
const completeChoiceSchema = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({
    content: createTextSchema(MAX_TEXT_LENGTH).trim().min(1),
    refusal: z.literal('').nullish(),
  }),
});
const completionSchema = z.object({ choices: z.tuple([completeChoiceSchema]) });

/** The log holds the type of an error but not its message, so each cause has a type. */
class IncompleteCompletionError extends Error {}
class UnknownMeasurementError extends Error {}

function createClient({ baseUrl, apiKey }: LanguageModelSettings): OpenAI {
  // The client would send the request to OpenAI's hosted API.
  if (!baseUrl) throw new TypeError('baseUrl must not be empty');
  return new OpenAI({
    baseURL: baseUrl,
    // The client demands a key. A null header keeps the placeholder out of the request.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey === undefined ? { Authorization: null } : {},
    // Each of these would otherwise be read from an OPENAI_ variable.
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    fetchOptions: { redirect: 'error' },
  });
}

/** Reduces the Markdown that models add unasked to the format of `Summary.text`. */
function normalizeMarkup(text: string): string {
  return text
    .replace(/\*\*(.+?)\*\*/g, '$1')
    .replace(/^#{1,6} +/gm, '## ')
    .replace(/^ *[-*•] +/gm, '- ');
}

export function createLanguageModelGenerator(settings: LanguageModelSettings): SummaryGenerator {
  const client = createClient(settings);

  async function requestText(input: SummaryInput, options: SummaryOptions): Promise<string> {
    const response = await client.chat.completions.create(
      {
        model: settings.model,
        messages: buildMessages(input, options),
        max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
        temperature: TEMPERATURE,
      },
      { signal: AbortSignal.timeout(settings.timeoutMs ?? DEFAULT_TIMEOUT_MS) },
    );
    const completion = completionSchema.safeParse(response);
    if (!completion.success) throw new IncompleteCompletionError();

    const text = normalizeMarkup(completion.data.choices[0].message.content);
    if (citesUnknownMeasurement(text, input, options.language)) throw new UnknownMeasurementError();
    return text;
  }

  return {
    kind: 'language_model',
    generateText: (input, options) =>
      requestText(input, options).catch((cause: unknown) => {
        const message = 'The language model returned no usable text';
        throw new ApiError('summary_failed', message, { cause });
      }),
  };
}
