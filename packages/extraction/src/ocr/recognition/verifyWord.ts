import type { GrayImage } from '../image/grayImage.ts';
import { findInkEvidence } from '../numbers/inkEvidence.ts';
import { getNumberKey } from '../numbers/numberText.ts';
import { splitSymbols } from '../numbers/splitSymbols.ts';
import { voteOnNumber, type Vote } from '../numbers/voteOnNumber.ts';
import { classifyByShape } from './classifyByShape.ts';
import { FIRST_READER, SECOND_READER, THIRD_READER } from './readers.ts';
import { readText, type Word } from './readSegment.ts';

export interface VerifiedWord extends Word {
  secondReading?: string;
}

/** Words at or above this confidence are read once, unless they are numbers. */
const CERTAIN_WORD_CONFIDENCE = 0.6;
/** The second model is the more confident one, so it replaces a word only with this lead. */
const CONFIDENCE_LEAD = 0.3;
/** One wrong character makes these another lab value: GOT and GPT, fT3 and fT4. */
const ABBREVIATION_PATTERN = /\d|^\p{Lu}{1,4}$/u;
/** A number with at most a flag attached, or a short word of letters that resemble digits. */
const NUMBER_LIKE_PATTERN =
  /^(?![A-Z]\d+[a-z]?$)\P{L}*\p{L}?\P{L}*\d\P{L}*\p{L}?\P{L}*$|^[<>]?[BDOSZlIosz|][.,]?[BDOSZlIosz|]?$/u;
/** "U/1", "9/dl" and "10^3/l" hold digits, but are units. */
const UNIT_LIKE_PATTERN = /^[x*]?10\D?\d?\D?\/\D|^\D+\/|^\d\/\p{L}|°C/u;

async function verifyNumber(image: GrayImage, word: Word): Promise<Vote> {
  const { prefix, core, suffix, hasCloseArrow } = splitSymbols(image, word);
  if (core.components.length === 0)
    return { text: prefix + suffix, confidence: word.confidence, secondReading: prefix + suffix };

  const isWhole = core.components.length === word.segment.components.length;
  const first = isWhole ? word : await readText(image, core, FIRST_READER);
  const second = await readText(image, core, SECOND_READER);
  const readings = [first, second];
  if (getNumberKey(first.text) !== getNumberKey(second.text))
    readings.push(await readText(image, core, THIRD_READER));

  const { text, confidence, secondReading } = voteOnNumber(readings, findInkEvidence(image, core));
  return {
    text: prefix + text + suffix,
    confidence,
    secondReading: hasCloseArrow ? word.text : prefix + secondReading + suffix,
  };
}

async function verifyText(image: GrayImage, word: Word, isSpanish: boolean): Promise<Vote | Word> {
  // The first model has only German letters, and the second only Spanish ones.
  const hasForeignLetter = isSpanish && /[äöü]/i.test(word.text);
  const isClear = word.confidence >= CERTAIN_WORD_CONFIDENCE && !hasForeignLetter;
  if (isClear && !ABBREVIATION_PATTERN.test(word.text)) return word;

  const second = await readText(image, word.segment, SECOND_READER);
  const isSecondClearer =
    second.confidence >= Math.max(CERTAIN_WORD_CONFIDENCE, word.confidence + CONFIDENCE_LEAD);
  const wouldLoseUmlaut = !isSpanish && /[äöüß]/i.test(word.text);
  const prefersSecond = hasForeignLetter || (isSecondClearer && !wouldLoseUmlaut);
  const [best, other] = prefersSecond ? [second, word] : [word, second];
  return { text: best.text, confidence: best.confidence, secondReading: other.text };
}

/** Checks the first reading of `word` against its ink and against other models. */
export async function verifyWord(
  image: GrayImage,
  word: Word,
  isSpanish: boolean,
): Promise<VerifiedWord> {
  const symbol = classifyByShape(image, word);
  if (symbol !== null) return { ...word, text: symbol, confidence: 1 };
  const isNumber = NUMBER_LIKE_PATTERN.test(word.text) && !UNIT_LIKE_PATTERN.test(word.text);
  return {
    ...word,
    ...(await (isNumber ? verifyNumber(image, word) : verifyText(image, word, isSpanish))),
  };
}
