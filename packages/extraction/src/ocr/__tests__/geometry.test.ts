import { describe, expect, it } from 'vitest';
import {
  drawImage,
  drawTable,
  drawText,
  TABLE_ROWS,
  TEXT_HEIGHT,
} from '../../../test/drawImage.ts';
import { alignRows, getAnchor } from '../geometry/alignRows.ts';
import { fitRowField, getStraightY } from '../geometry/rowField.ts';
import { straightenPage } from '../geometry/straightenPage.ts';
import { findTextDirection } from '../geometry/textDirection.ts';
import { findSegments } from '../segmentation/segments.ts';

function segmentImage(image) {
  return findSegments({ image, textHeight: TEXT_HEIGHT });
}

function straightenAndSegment(image) {
  return findSegments(straightenPage(image, image, findTextDirection(image)));
}

function alignBaselines(segments) {
  const field = alignRows(segments, TEXT_HEIGHT);
  return segments.map((segment) => getStraightY(field, getAnchor(segment)));
}

function getSpread(values) {
  return Math.max(...values) - Math.min(...values);
}

/** Returns the largest difference between the baselines of one row of the table. */
function measureRowSpread(baselines) {
  const sortedBaselines = baselines.toSorted((first, second) => first - second);
  expect(sortedBaselines).toHaveLength(TABLE_ROWS.flat().length);
  return Math.max(
    ...TABLE_ROWS.map((_, index) => getSpread(sortedBaselines.slice(4 * index, 4 * index + 4))),
  );
}

describe('findTextDirection', () => {
  it.each([0, 12, -30, 84])('finds lines that are turned by %i degrees', (degrees) => {
    const { angle } = findTextDirection(drawTable({ degrees }));

    expect(Math.abs((angle * 180) / Math.PI - degrees)).toBeLessThan(3);
  });

  it('measures the height of digits', () => {
    expect(Math.abs(findTextDirection(drawTable()).textHeight - TEXT_HEIGHT)).toBeLessThan(2);
  });

  it('returns null for blobs that do not stand in lines', () => {
    const image = drawImage(1400, 1400, (context) => {
      let state = 1;
      const getNextPosition = () => (state = (state * 16807) % 2147483647) % 1400;
      for (let count = 0; count < 2500; count++)
        context.fillRect(getNextPosition(), getNextPosition(), 8, 8);
    });

    expect(findTextDirection(image)).toBeNull();
  });

  it('returns null for a blank page', () => {
    expect(findTextDirection(drawText(''))).toBeNull();
  });
});

describe('straightenPage with alignRows', () => {
  it.each([
    ['turned', { degrees: 7 }],
    ['curled', { getOffset: (x) => [0, (x * x) / 6000] }],
    ['in perspective', { getOffset: (x, y) => [0, (x * y) / 3000] }],
  ])('puts each row of a page that is %s on one baseline', (_, distortion) => {
    const segments = straightenAndSegment(drawTable(distortion));

    expect(measureRowSpread(alignBaselines(segments))).toBeLessThan(5);
  });

  it('makes leaning columns vertical', () => {
    const segments = straightenAndSegment(drawTable({ getOffset: (_, y) => [y / 8, 0] }));
    const lefts = segments.map((segment) => segment.left).sort((first, second) => first - second);

    expect(getSpread(lefts.slice(0, TABLE_ROWS.length))).toBeLessThan(TEXT_HEIGHT / 2);
  });
});

describe('alignRows', () => {
  it('removes the step that a fold leaves between two columns', () => {
    const segments = segmentImage(drawTable({ getOffset: (x) => [0, x > -200 ? 12 : 0] }));

    expect(measureRowSpread(alignBaselines(segments))).toBeLessThan(5);
  });
});

describe('fitRowField', () => {
  it('ignores a link that contradicts the others', () => {
    const buildLink = (y, rise) => ({
      start: { x: 0, y },
      end: { x: 1000, y: y + rise },
      weight: 1,
    });
    const links = Array.from({ length: 20 }, (_, index) => buildLink(50 * index, 20));

    const field = fitRowField(
      [...links, buildLink(500, 70)],
      { left: 0, top: 0, right: 1000, bottom: 1000 },
      2,
    );

    expect(getStraightY(field, { x: 1000, y: 520 })).toBeCloseTo(
      getStraightY(field, { x: 0, y: 500 }),
      0,
    );
  });
});

describe('findSegments', () => {
  it('keeps the words of one cell together', () => {
    expect(segmentImage(drawText('Alkalische Phosphatase'))).toHaveLength(1);
  });

  it('splits a row at a wide gap', () => {
    expect(segmentImage(drawText('Kalium        4,7'))).toHaveLength(2);
  });

  it('leaves out dot leaders', () => {
    const [name] = segmentImage(drawText('Urea................ 26'));

    expect(name.components).toHaveLength('Urea'.length);
  });

  it('keeps the points of a date', () => {
    const [date] = segmentImage(drawText('1.2.3.2025'));

    expect(date.components).toHaveLength('1.2.3.2025'.length);
  });

  it('separates a large result from its small unit', () => {
    const image = drawImage(400, 100, (context) => {
      context.fillText('nmol/l', 130, 70);
      context.font = '56px Report';
      context.fillText('92', 52, 70);
    });

    expect(segmentImage(image)).toHaveLength(2);
  });
});
