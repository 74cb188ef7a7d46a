import { describe, expect, it } from 'vitest';
import { drawImage, drawText, TEXT_HEIGHT } from '../../../test/drawImage.ts';
import { findInkEvidence } from '../numbers/inkEvidence.ts';
import { splitSymbols } from '../numbers/splitSymbols.ts';
import { voteOnNumber } from '../numbers/voteOnNumber.ts';
import { classifyByShape } from '../recognition/classifyByShape.ts';
import { cleanReading } from '../recognition/cleanReading.ts';
import { joinNumberPieces } from '../recognition/joinNumberPieces.ts';
import { sliceSegment } from '../recognition/readSegment.ts';
import { findSegments } from '../segmentation/segments.ts';

function buildWord(image, text) {
  const [segment] = findSegments({ image, textHeight: TEXT_HEIGHT });
  return { segment, text, confidence: 0.9 };
}

function measureInk(printedText) {
  const image = drawText(printedText);
  return findInkEvidence(image, buildWord(image, printedText).segment);
}

function splitWord(image, readText) {
  const { prefix, core, suffix } = splitSymbols(image, buildWord(image, readText));
  return { prefix, componentCount: core.components.length, suffix };
}

function voteOnTexts(texts, ink = {}) {
  const readings = texts.map((text) => ({ text, confidence: 0.9 }));
  return voteOnNumber(readings, { glyphCount: null, separatorIndexes: [], gapIndexes: [], ...ink });
}

describe('findInkEvidence', () => {
  it('finds the position of a decimal comma', () => {
    expect(measureInk('13,45')).toMatchObject({ glyphCount: 4, separatorIndexes: [2] });
  });

  it('finds no separator or gap between narrow digits', () => {
    expect(measureInk('111')).toEqual({ glyphCount: 3, separatorIndexes: [], gapIndexes: [] });
  });

  it('finds the gap that a faded point leaves', () => {
    expect(measureInk('5 3').gapIndexes).toEqual([1]);
  });
});

describe('splitSymbols', () => {
  it('separates an arrow that was read as a digit', () => {
    const image = drawImage(300, 100, (context) => {
      context.fillText('55', 40, 60);
      context.fillRect(93, 42, 2, 18);
      for (let row = 0; row < 7; row++) context.fillRect(93 - row, 37 + row, 2 + 2 * row, 1);
    });

    expect(splitWord(image, '551')).toEqual({ prefix: '', componentCount: 2, suffix: '↑' });
  });

  it.each(['51', '54', '57', '15', '45', '75'])('takes no digit of %s for a symbol', (text) => {
    expect(splitWord(drawText(text), text)).toEqual({ prefix: '', componentCount: 2, suffix: '' });
  });

  it.each([
    ['<50', '<'],
    ['>50', '>'],
    ['≤50', '<='],
  ])('restores the comparator of %s from its shape', (text, prefix) => {
    expect(splitWord(drawText(text), '50')).toEqual({ prefix, componentCount: 2, suffix: '' });
  });

  it('restores a minus sign from its shape', () => {
    expect(splitWord(drawText('-23'), '23')).toEqual({
      prefix: '-',
      componentCount: 2,
      suffix: '',
    });
  });

  it('drops a footnote mark that was read as a digit', () => {
    expect(splitWord(drawText('52¹'), '521')).toEqual({
      prefix: '',
      componentCount: 2,
      suffix: '',
    });
  });

  it('separates a bracket that was read as a digit', () => {
    expect(splitWord(drawText('[135'), '1135').componentCount).toBe(3);
  });
});

describe('voteOnNumber', () => {
  it('is certain of two equal readings', () => {
    expect(voteOnTexts(['4,7', '4,7'])).toMatchObject({ text: '4,7', secondReading: '4,7' });
  });

  it('takes comma and point for the same reading', () => {
    expect(voteOnTexts(['4,7', '4.7'])).toMatchObject({ text: '4,7', secondReading: '4,7' });
  });

  it('is certain of a separator that one reading and the ink have', () => {
    const vote = voteOnTexts(['47', '4,7', '47'], { glyphCount: 2, separatorIndexes: [1] });

    expect(Number(vote.text.replace(',', '.'))).toBe(4.7);
    expect(vote.secondReading).toBe(vote.text);
  });

  it('doubts a separator that only the ink has', () => {
    const vote = voteOnTexts(['47', '47'], { glyphCount: 2, separatorIndexes: [1] });

    expect(vote).toMatchObject({ text: '4.7', secondReading: '47' });
  });

  it('doubts a separator that only one reading has', () => {
    expect(voteOnTexts(['47', '4,7', '47'])).toMatchObject({ text: '4,7', secondReading: '47' });
  });

  it('keeps an outvoted digit as the second reading', () => {
    expect(voteOnTexts(['9,88', '0,88', '0,88'])).toMatchObject({
      text: '0,88',
      secondReading: '9,88',
    });
  });

  it('discards a reading with more digits than the ink has glyphs', () => {
    const vote = voteOnTexts(['90.50', '0.50', '0.50'], { glyphCount: 3 });

    expect(vote).toMatchObject({ text: '0.50', secondReading: '0.50' });
  });

  it('has no confidence in digits around an unexplained gap', () => {
    expect(voteOnTexts(['53', '53'], { glyphCount: 2, gapIndexes: [1] }).confidence).toBe(0);
  });

  it('reads the letter O as a zero', () => {
    expect(voteOnTexts(['O', 'o'], { glyphCount: 1 }).text).toBe('0');
  });

  it('prefers the reading that is a date', () => {
    expect(voteOnTexts(['012.01.26', '12.01.26', '12.0126']).text).toBe('12.01.26');
  });
});

describe('cleanReading', () => {
  it('removes a final colon that has no ink', () => {
    expect(cleanReading('Natrum:', buildWord(drawText('Natrum'), '').segment)).toBe('Natrum');
  });

  it('keeps a final colon that has ink', () => {
    expect(cleanReading('Datum:', buildWord(drawText('Datum:'), '').segment)).toBe('Datum:');
  });
});

describe('classifyByShape', () => {
  it('drops the dot of a gauge', () => {
    const image = drawImage(100, 100, (context) => {
      context.arc(50, 50, 10, 0, 2 * Math.PI);
      context.fill();
    });

    expect(classifyByShape(image, buildWord(image, 'o'))).toBe('');
  });
});

describe('joinNumberPieces', () => {
  function joinPieces(printedText, splitIndex, [firstText, secondText]) {
    const word = buildWord(drawText(printedText), '');
    const words = [
      { ...word, text: firstText, segment: sliceSegment(word.segment, 0, splitIndex) },
      { ...word, text: secondText, segment: sliceSegment(word.segment, splitIndex) },
    ];
    return joinNumberPieces(words).map(({ text }) => text);
  }

  it('joins a number that was split at its point', () => {
    expect(joinPieces('4.35', 1, ['4', '.35'])).toEqual(['4.35']);
  });

  it('leaves two numbers with a space between them', () => {
    expect(joinPieces('40 35', 2, ['40', '35'])).toEqual(['40', '35']);
  });
});
