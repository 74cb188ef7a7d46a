import type { Language, Summary, SummaryDepth, SummaryInput } from '@venula/domain';

export interface SummaryOptions {
  depth: SummaryDepth;
  language: Language;
}

/** Words the facts of a `SummaryInput`. It decides no verdict. */
export interface SummaryGenerator {
  kind: Summary['generator'];
  /** Rejects with the ApiError `summary_failed` if it has no usable text. */
  generateText(input: SummaryInput, options: SummaryOptions): Promise<string>;
}
