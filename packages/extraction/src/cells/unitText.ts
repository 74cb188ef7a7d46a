import { foldText, isKnownUnit } from '@venula/domain';

/** The units without a slash that reports print. Others, such as "de" or "min", are also words. */
const STANDALONE_UNIT = new RegExp(
  `^(?:${[
    's|se[ckg]s?|seconds|sekunden|segundos',
    String.raw`ml|fl|pg|fmol|uug|(?:[μu]m?|mc|micras)\^?3`,
    String.raw`mm(?: ?n\. ?w| 1a hora)?|mm ?hg|kpa|torr|[gm]pl(?:-?u)?|promille|ratio|index|indice|quotient`,
    String.raw`cumm|(?:x|por|p\.) ?(?:mm3|[μu]l|campo)|(?:x ?)?10[\^*e](?:3|6|9|12)`,
  ].join('|')})\\.?$`,
);
/** A quotient with a known denominator, such as "BAU/ml", is a unit even if it cannot be converted. */
const UNKNOWN_QUOTIENT =
  /^[\p{L}.-]{1,8}(?:\/min|\/h)?\/(?:[mdμun]?l|k?g|mg|m?mol|24 ?h|min|mm3)$|^mpa[.·* ]?s$/u;
const MAX_UNIT_WORD_COUNT = 5;

export function removeBrackets(text: string): string {
  return /^[([].*[)\]]$/.test(text) ? text.slice(1, -1).trim() : text;
}

export function isUnitText(text: string): boolean {
  const unit = removeBrackets(text);
  const foldedUnit = foldText(unit);
  if (STANDALONE_UNIT.test(foldedUnit) || UNKNOWN_QUOTIENT.test(foldedUnit)) return true;
  const isComplete = /[%‰]|\/.*[\p{L}\d]/u.test(unit) && !/^1? ?\/\d+$|^1 |[ ][*.]+$/.test(unit);
  return isComplete && isKnownUnit(unit);
}

/** Returns the length of the longest unit at the start of `text`, or 0. */
export function measureUnit(text: string): number {
  const [segment = ''] = text.split('\t');
  const words = segment.trimEnd().split(' ').slice(0, MAX_UNIT_WORD_COUNT);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const phrase = words.slice(0, wordCount).join(' ');
    const withoutPunctuation = phrase.replace(/[,;:]$/, '');
    const isBalanced = /[([]/.test(phrase) === /[)\]]/.test(phrase);
    const unit = isBalanced ? withoutPunctuation : withoutPunctuation.replace(/[)\]]\.?$/, '');
    // "L /nl" and "mg/d L" would otherwise read as one longer unit.
    const hasFlag = /[^/] [hl]$|^[hlnam] /i.test(unit);
    if (!hasFlag && isUnitText(unit)) return unit.length;
  }
  return 0;
}
