import { buildTokens, formatResult, parseTokens } from './parseText.ts';

const HEADER = 'Entnahme: 14.03.2025';

/** Parses `text` as OCR tokens. "4,7{47}" has the second reading "47", and "4,7~" a low confidence. */
export function parseOcrText(text: string, header = HEADER) {
  const tokens = buildTokens(`${header}\n\n${text}`).map((token) => {
    const [, word, secondReading, doubt] = /^(.+?)(?:\{(.*)\})?(~?)$/.exec(token.text);
    return { ...token, text: word, secondReading, confidence: doubt === '' ? 0.95 : 0.2 };
  });
  return parseTokens(tokens).candidates;
}

export function listOcrResults(text: string): string[] {
  return parseOcrText(text).map(formatResult);
}

export function listOcrWarnings(text: string, header?: string): string[] {
  return parseOcrText(text, header).flatMap(({ warnings }) => warnings.map(({ code }) => code));
}
