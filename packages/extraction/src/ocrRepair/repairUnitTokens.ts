import { isLabValueName } from '@venula/catalogue';
import { isUnitText } from '../cells/unitText.ts';
import type { TextToken } from '../textToken.ts';
import { isCellBoundary, isNumberToken, joinTokens, listReadings } from './ocrToken.ts';
import { findSimilarUnits, type UnitOption } from './unitSpellings.ts';

const MAX_COST = 0.9;
/** A clearly read word without a slash or a percent sign could be prose, so it has to be nearer to a unit. */
const MAX_WORD_COST = 0.62;
const MIN_CLEAR_CONFIDENCE = 0.7;
const MAX_EXTRA_COST = 0.4;
/** Two wrong characters turn anything into "fl" or "pg". */
const MAX_COST_PER_CHARACTER = 0.3;
const FLAG_OR_CONNECTOR = /^(?:[HLNAax*+↑↓-]{1,2}|bis|to|de|ab)$/;
const ATTACHED_UNIT = /^([<>]?\d+(?:[.,]\d+)*)(\p{L}{1,4}\/.+)$/u;

function findUnit(token: TextToken): UnitOption | undefined {
  if (isNumberToken(token) || FLAG_OR_CONNECTOR.test(token.text)) return undefined;
  // "5/nl" is a result with its unit, and "9/dl" a misread "g/dl".
  if (/^\d+(?:[.,]\d+)*(?:%|\/(?:[npµu]l|mm))/.test(token.text) && !/^10[369]?\//.test(token.text))
    return undefined;
  const readings = listReadings(token);
  const [option] = findSimilarUnits(readings);
  const isClearWord =
    !/[/%]/.test(readings.join('')) && (token.confidence ?? 1) >= MIN_CLEAR_CONFIDENCE;
  const maxCost = isClearWord ? MAX_WORD_COST : MAX_COST;
  if (option === undefined) return undefined;
  return option.cost <= Math.min(maxCost, MAX_COST_PER_CHARACTER * option.unit.length)
    ? option
    : undefined;
}

/** A unit follows a number, or fills a cell in a row that has one. */
function isUnitPosition(tokens: TextToken[], index: number): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token === undefined || before === undefined) return false;
  if (token.text.includes('/')) return true;
  const fillsCell =
    isCellBoundary(before, token) && (isCellBoundary(token, after) || isNumberToken(after));
  const followsNumber =
    isNumberToken(before) &&
    (isCellBoundary(token, after) || !/^\p{L}{2}/u.test(after?.text ?? ''));
  const isName = isLabValueName(token.text) && isNumberToken(after) && !isNumberToken(before);
  return (followsNumber || fillsCell) && tokens.some(isNumberToken) && !isName;
}

function arePiecesOfUnit(first: TextToken, second: TextToken): boolean {
  if (isCellBoundary(first, second)) return false;
  if (/\/\|?$/.test(first.text)) return /^(?:\p{L}{1,4}|1)$/u.test(second.text);
  if (/^\/\S{1,2}$/.test(second.text))
    return /^\p{L}{1,4}$/u.test(first.text) && !FLAG_OR_CONNECTOR.test(first.text);
  return (
    /^(?:\p{L}{1,4}\/[dmnµup]|[µunpm]mo)$/u.test(first.text) &&
    /^[lLI1|](?:\/.)?$/.test(second.text)
  );
}

/** Joins "mg/d" and "l", which the wide glyphs of a monospaced font make two words. */
function joinUnitPieces(tokens: TextToken[]): TextToken[] {
  const joinedTokens: TextToken[] = [];
  for (const token of tokens) {
    const previous = joinedTokens.at(-1);
    if (previous !== undefined && arePiecesOfUnit(previous, token))
      joinedTokens.splice(-1, 1, joinTokens(previous, token));
    else joinedTokens.push(token);
  }
  return joinedTokens;
}

/** Splits "4,7mmol/I", so that the unit can be repaired alone. */
function splitAttachedUnit(token: TextToken): TextToken[] {
  const [, numberText, unitText] = ATTACHED_UNIT.exec(token.text) ?? [];
  if (numberText === undefined || unitText === undefined || findUnit(token) !== undefined)
    return [token];
  const [, secondNumber = token.secondReading, secondUnit] =
    ATTACHED_UNIT.exec(token.secondReading ?? '') ?? [];
  const boundary =
    token.left + ((token.right - token.left) * numberText.length) / token.text.length;
  return [
    { ...token, right: boundary, text: numberText, secondReading: secondNumber },
    { ...token, left: boundary, text: unitText, secondReading: secondUnit },
  ];
}

/** Keeps the report's letter case and notation where the text already spells the unit. */
function getSpelling(token: TextToken, unit: string): string {
  const isSameUnit = token.text.replace(/L$/, 'l') === unit;
  return isSameUnit && isUnitText(token.text) ? token.text : unit;
}

/** A token whose text is the unit that is nearest to what OCR read. */
export interface UnitToken extends TextToken {
  unitReadings: string[];
  unitCost: number;
}

export function isUnitToken(token: TextToken): token is UnitToken {
  return 'unitReadings' in token;
}

/** Returns `token` as the nearest unit, with its brackets and punctuation kept. */
function repairToken(token: TextToken): UnitToken | undefined {
  const [, opening = '', closing = ''] = /^([([]?).*?([)\]]?[,;]?)$/.exec(token.text) ?? [];
  // A "]" without its "[" is a misread "l".
  const suffix = opening === '' && closing === ']' ? '' : closing;
  const bareToken = {
    ...token,
    text: token.text.slice(opening.length, token.text.length - suffix.length),
  };
  const option = findUnit(bareToken);
  if (option === undefined) return undefined;
  const text = opening + getSpelling(bareToken, option.unit) + suffix;
  return { ...token, text, unitReadings: listReadings(bareToken), unitCost: option.cost };
}

/**
 * Replaces each misread unit of a line by the nearest unit, so that the parser recognises the cell.
 * `resolveUnit` revises the choice once the lab value is known.
 */
export function repairUnitTokens(lineTokens: TextToken[]): TextToken[] {
  const tokens = joinUnitPieces(lineTokens).flatMap(splitAttachedUnit);
  const repairs = tokens.map((token, index) =>
    isUnitPosition(tokens, index) ? repairToken(token) : undefined,
  );
  // Beside a legible unit, a word that faintly resembles one is a speck or a piece of a gauge.
  const lowestCost = Math.min(...repairs.map((repair) => repair?.unitCost ?? Infinity));
  return tokens.map((token, index) => {
    const repair = repairs[index];
    const isSpeck =
      !token.text.includes('/') && (repair?.unitCost ?? 0) > lowestCost + MAX_EXTRA_COST;
    return repair === undefined || isSpeck ? token : repair;
  });
}
