import type { SummaryInput } from '@venula/domain';
import type { SummaryOptions } from '../summaryGenerator.ts';
import { analyzeDraw } from './analyzeDraw.ts';
import { composeClinical } from './composeClinical.ts';
import { composeExplanatory } from './composeExplanatory.ts';
import { composeSimple } from './composeSimple.ts';
import { PHRASES } from './wording.ts';

const COMPOSERS = {
  simple: composeSimple,
  explanatory: composeExplanatory,
  clinical: composeClinical,
};

/** Composes a summary from `input`, the catalogue and the rules in `data/`. */
export function composeSummary(input: SummaryInput, { depth, language }: SummaryOptions): string {
  if (input.values.length === 0) return PHRASES[language].noValues;
  return COMPOSERS[depth](analyzeDraw(input), language);
}
