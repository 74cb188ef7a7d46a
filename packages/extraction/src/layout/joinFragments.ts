import type { TextToken } from '../textToken.ts';
import { getHeight } from './geometry.ts';

/** In font sizes. A space is about 0.28 wide. */
const MAX_FRAGMENT_GAP = 0.12;
const MAX_SUPERSCRIPT_SCALE = 0.85;
const MIN_SUPERSCRIPT_RISE = 0.15;
const FOOTNOTE_MARK = /^(?:\(?\d{1,2}\)?,?|[a-z]\)?)+$/i;
const EXPONENT_BASE = /(?:(?<![\d.,])10|m|µ)$/;

function isSuperscript(token: TextToken, base: TextToken): boolean {
  const height = getHeight(base);
  return (
    token.text.length <= 5 &&
    getHeight(token) <= MAX_SUPERSCRIPT_SCALE * height &&
    base.bottom - token.bottom >= (MIN_SUPERSCRIPT_RISE + 0.1) * height &&
    token.left - base.right < height
  );
}

function isExponent(token: TextToken, base: TextToken): boolean {
  if (!EXPONENT_BASE.test(base.text)) return false;
  if (base.text.endsWith('10')) return /^(?:3|6|9|12)$/.test(token.text);
  return /^[23]$/.test(token.text) && /(?:^|[\d/])(?:mm?|µm?)$/.test(base.text);
}

/**
 * Joins the pieces of words that a PDF draws in several fonts, such as "10⁶/µL", and removes
 * footnote marks, which would read as digits of a result. OCR tokens are whole words already.
 */
export function joinFragments(lineTokens: TextToken[]): TextToken[] {
  const words: TextToken[] = [];
  for (const token of lineTokens) {
    const word = words.at(-1);
    if (word === undefined || token.confidence !== undefined) {
      words.push({ ...token });
      continue;
    }
    const gap = Math.abs(token.left - word.right);
    const isRaised = isSuperscript(token, word);
    if (isRaised && isExponent(token, word)) {
      word.text += word.text.endsWith('10') ? `^${token.text}` : token.text;
      word.right = token.right;
    } else if (isRaised && FOOTNOTE_MARK.test(token.text)) {
      continue;
    } else if (gap <= MAX_FRAGMENT_GAP * getHeight(word)) {
      word.text += token.text;
      word.right = token.right;
    } else {
      words.push({ ...token });
    }
  }
  return words;
}
