import { getHeight } from '../../layout/geometry.ts';
import { computeMedian, computeSum } from '../../statistics.ts';
import { findComponents, type Component } from '../image/components.ts';
import { getCenter, getWidth, type GrayImage, type Point } from '../image/grayImage.ts';
import { findBest, computeQuantile, listSteps } from '../numerics.ts';

/** Stricter than the ink threshold, so that blurred glyphs stay apart. */
const GLYPH_THRESHOLD = 115;
const MAX_GLYPH_CORE_LEVEL = 80;
const MIN_GLYPH_SIZE = 7;
const MAX_GLYPH_SIZE = 120;
const MIN_GLYPH_COUNT = 12;
/** Of random blobs, up to 6 % happen to stand in lines. */
const MIN_LINE_GLYPH_SHARE = 0.1;
/** In glyph sizes. */
const CLUSTER_SIZE = 8;
const MIN_CLUSTER_GLYPH_COUNT = 4;
/** A dense page has 6000 glyphs. These limits bound the time spent on noise or a textured surface. */
const MAX_GLYPH_COUNT = 25_000;
const MAX_NEIGHBOR_SEARCH_COUNT = 400;
const DEGREE = Math.PI / 180;

export interface TextDirection {
  /** Radians clockwise from the x axis to the lines of text, which may be upside down. */
  angle: number;
  /** The height of digits and capitals in pixels. */
  textHeight: number;
  /** The centres of the glyphs that stand in a line with another. */
  glyphCenters: Point[];
  /** The centres of all glyphs. */
  allCenters: Point[];
}

interface Glyph extends Point {
  component: Component;
  size: number;
}

function findGlyphs(image: GrayImage): Glyph[] {
  return findComponents(image, GLYPH_THRESHOLD)
    .filter((component) => component.minLevel < MAX_GLYPH_CORE_LEVEL)
    .map((component) => {
      const size = Math.max(getWidth(component), getHeight(component));
      return { ...getCenter(component), component, size };
    })
    .filter(({ size }) => size >= MIN_GLYPH_SIZE && size <= MAX_GLYPH_SIZE)
    .filter(({ component, size }) => component.area >= 1.5 * size)
    .sort((first, second) => first.x - second.x);
}

/** Returns the nearest glyph of a similar size within two glyph sizes. `glyphs` is sorted by x. */
function findNeighbor(glyphs: Glyph[], glyphIndex: number): Glyph | undefined {
  const glyph = glyphs[glyphIndex]!;
  let neighbor: Glyph | undefined;
  let distanceLimit = 2 * glyph.size;
  for (const step of [-1, 1]) {
    for (let count = 1; count <= MAX_NEIGHBOR_SEARCH_COUNT; count++) {
      const other = glyphs[glyphIndex + step * count];
      if (other === undefined || Math.abs(other.x - glyph.x) > distanceLimit) break;
      const distance = Math.sqrt((other.x - glyph.x) ** 2 + (other.y - glyph.y) ** 2);
      const isSimilar = other.size < 2 * glyph.size && glyph.size < 2 * other.size;
      if (distance < distanceLimit && isSimilar) [neighbor, distanceLimit] = [other, distance];
    }
  }
  return neighbor;
}

/** Text comes in clusters. The specks of a surface that resemble glyphs are scattered. */
function removeIsolatedGlyphs(glyphs: Glyph[]): Glyph[] {
  const cellSize = CLUSTER_SIZE * computeMedian(glyphs.map((glyph) => glyph.size));
  const clusters = Map.groupBy(
    glyphs,
    ({ x, y }) => `${Math.floor(x / cellSize)},${Math.floor(y / cellSize)}`,
  );
  return [...clusters.values()]
    .filter((cluster) => cluster.length >= MIN_CLUSTER_GLYPH_COUNT)
    .flat();
}

/** Near 1 if the angles are parallel or opposite, and near 0 beyond about 20 degrees. */
function getAgreement(firstAngle: number, secondAngle: number): number {
  return Math.cos(firstAngle - secondAngle) ** 32;
}

/** Finds the lines' direction from each glyph's nearest neighbour. Null if the image has no text. */
export function findTextDirection(image: GrayImage): TextDirection | null {
  const glyphs = findGlyphs(image);
  if (glyphs.length > MAX_GLYPH_COUNT) return null;
  const pairs = glyphs.flatMap((glyph, index) => {
    const neighbor = findNeighbor(glyphs, index);
    if (neighbor === undefined) return [];
    return [{ glyph, angle: Math.atan2(neighbor.y - glyph.y, neighbor.x - glyph.x) }];
  });

  const angles = listSteps(90 * DEGREE, 2 * DEGREE);
  const angle = findBest(angles, (option) =>
    computeSum(pairs.map((pair) => getAgreement(pair.angle, option))),
  )!;
  const alignedPairs = pairs.filter((pair) => getAgreement(pair.angle, angle) > 0.1);
  const lineGlyphs = removeIsolatedGlyphs(alignedPairs.map((pair) => pair.glyph));
  if (lineGlyphs.length < Math.max(MIN_GLYPH_COUNT, MIN_LINE_GLYPH_SHARE * glyphs.length))
    return null;

  const getExtent = Math.abs(angle) < Math.PI / 4 ? getHeight : getWidth;
  const extents = lineGlyphs.map((glyph) => getExtent(glyph.component));
  // Dot leaders and dashed rules can outnumber the letters.
  const minLetterExtent = computeQuantile(extents, 0.9) / 2;
  const letterExtents = extents.filter((extent) => extent >= minLetterExtent);
  const textHeight = Math.min(
    computeQuantile(letterExtents, 0.7),
    1.4 * computeMedian(letterExtents),
  );
  return { angle, textHeight, glyphCenters: lineGlyphs, allCenters: glyphs };
}
