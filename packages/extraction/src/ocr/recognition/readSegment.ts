import { encodePgm, type GrayImage } from '../image/grayImage.ts';
import { selectComponents, type Segment } from '../segmentation/segments.ts';
import { findBest } from '../numerics.ts';
import { cleanReading } from './cleanReading.ts';
import { drawLineImage, type LineStyle } from './lineImage.ts';
import { runOnWorker, type Model } from './workerPool.ts';

export interface Reader extends LineStyle {
  model: Model;
}

export interface Reading {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

/** A word with the ink that it was read from. */
export interface Word extends Reading {
  segment: Segment;
}

interface PlacedReading extends Reading {
  /** Approximate, on the page. */
  left: number;
}

async function recognizeLine(
  page: GrayImage,
  segment: Segment,
  reader: Reader,
): Promise<PlacedReading[]> {
  const { image, toPageX } = drawLineImage(page, segment, reader);
  const { data } = await runOnWorker(reader.model, (worker) =>
    worker.recognize(encodePgm(image), {}, { text: false, blocks: true }),
  );
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({
      text,
      confidence: confidence / 100,
      left: toPageX(bbox.x0),
    }));
}

/** Returns the index of the component that starts the word at about `left`: near it, after a gap. */
function findWordStart(
  { components, textHeight }: Segment,
  minIndex: number,
  left: number,
): number | undefined {
  let inkRight = -Infinity;
  const starts = components.map((component, index) => {
    const gap = component.left - inkRight;
    inkRight = Math.max(inkRight, component.right);
    return { index, gap, distance: Math.abs(component.left - left) };
  });
  const nearStarts = starts
    .slice(minIndex)
    .filter(({ gap, distance }) => gap > 0 && distance < 1.2 * textHeight);
  return findBest(nearStarts, ({ gap, distance }) => gap - distance / 4)?.index;
}

export function sliceSegment(segment: Segment, startIndex: number, endIndex?: number): Segment {
  return selectComponents(segment, segment.components.slice(startIndex, endIndex));
}

function joinReadings(readings: Reading[], segment: Segment): Reading {
  const text = cleanReading(readings.map((reading) => reading.text).join(''), segment);
  const confidences = readings.map((reading) => reading.confidence);
  return { text, confidence: readings.length === 0 ? 0 : Math.min(...confidences) };
}

/** Reads `segment` as one word. */
export async function readText(
  page: GrayImage,
  segment: Segment,
  reader: Reader,
): Promise<Reading> {
  return joinReadings(await recognizeLine(page, segment, reader), segment);
}

/** Reads `segment` and divides its ink among the words, because Tesseract's own boxes are loose. */
export async function readWords(
  page: GrayImage,
  segment: Segment,
  reader: Reader,
): Promise<Word[]> {
  const groups: { startIndex: number; readings: Reading[] }[] = [];
  for (const reading of await recognizeLine(page, segment, reader)) {
    const lastGroup = groups.at(-1);
    const startIndex =
      lastGroup === undefined ? 0 : findWordStart(segment, lastGroup.startIndex + 1, reading.left);
    if (startIndex === undefined) lastGroup?.readings.push(reading);
    else groups.push({ startIndex, readings: [reading] });
  }
  return groups.map(({ startIndex, readings }, index) => {
    const wordSegment = sliceSegment(segment, startIndex, groups[index + 1]?.startIndex);
    return { ...joinReadings(readings, wordSegment), segment: wordSegment };
  });
}
