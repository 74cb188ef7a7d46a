import { createLanguageModelGenerator } from './languageModel/languageModelGenerator.ts';
import type { LanguageModelSettings } from './languageModel/languageModelSettings.ts';
import { composeSummary } from './rules/composeSummary.ts';
import type { SummaryGenerator } from './summaryGenerator.ts';

/** Uses the operator's language model if there is one, and the rules otherwise. */
export function createSummaryGenerator(settings: LanguageModelSettings | null): SummaryGenerator {
  if (settings !== null) return createLanguageModelGenerator(settings);
  return {
    kind: 'rules',
    generateText: (input, options) => Promise.resolve(composeSummary(input, options)),
  };
}
