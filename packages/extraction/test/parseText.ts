import { parseReport } from '../src/parseReport.ts';
import type { TextToken } from '../src/textToken.ts';

export const TODAY = '2026-06-15';

const FONT_SIZE = 10;
const CHARACTER_WIDTH = 6;
const LINE_HEIGHT = 14;

/** Lays out `text` as a monospaced page: one space separates words, two or more separate cells. */
export function buildTokens(text: string): TextToken[] {
  return text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      left: index * CHARACTER_WIDTH,
      right: (index + word.length) * CHARACTER_WIDTH,
      top: lineIndex * LINE_HEIGHT,
      bottom: lineIndex * LINE_HEIGHT + FONT_SIZE,
    })),
  );
}

export function parseTokens(...pages: TextToken[][]) {
  return parseReport(
    pages.map((tokens, index) => ({ pageNumber: index + 1, tokens })),
    TODAY,
  );
}

export function parseText(...pages: string[]) {
  return parseTokens(...pages.map(buildTokens));
}

export function formatResult({ proposedLabValueId, rawName, comparator, value, unit }): string {
  return `${proposedLabValueId ?? `"${rawName}"`} ${comparator ?? ''}${value} ${unit}`.trim();
}

/** Returns each candidate as "glucose 92 mg/dl". One without a proposal has its name in quotes. */
export function listResults(...pages: string[]): string[] {
  return parseText(...pages).candidates.map(formatResult);
}

/** Returns each candidate as "2025-03-04 glucose 92". */
export function listDatedResults(...pages: string[]): string[] {
  return parseText(...pages).candidates.map(
    ({ drawDate, proposedLabValueId, value }) => `${drawDate} ${proposedLabValueId} ${value}`,
  );
}

/** Returns the warnings of all candidates. */
export function listWarnings(...pages: string[]): string[] {
  return parseText(...pages).candidates.flatMap(({ warnings }) => warnings.map(({ code }) => code));
}
