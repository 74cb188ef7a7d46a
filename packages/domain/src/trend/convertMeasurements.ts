import type { Measurement } from '../record/evaluateRecord.ts';
import type { Draw } from '../schemas/draw.ts';
import type { Result } from '../schemas/result.ts';
import { convertResult } from '../units/convertResult.ts';

export interface DrawConversion {
  original: Draw;
  /** Every result of `original`, converted or not. */
  results: Result[];
}

export function isConvertible({ result, definition, range }: Measurement): boolean {
  return convertResult(result, definition, range) !== null;
}

/** Converts the `measurements` that have an exact conversion. Returns one entry per changed draw. */
export function convertMeasurements(measurements: Measurement[]): DrawConversion[] {
  const resultsByDraw = new Map<Draw, Result[]>();
  for (const { result, draw, definition, range } of measurements) {
    const convertedResult = convertResult(result, definition, range);
    if (convertedResult === null) continue;
    const results = resultsByDraw.get(draw) ?? draw.results;
    resultsByDraw.set(
      draw,
      results.map((other) => (other === result ? convertedResult : other)),
    );
  }
  return [...resultsByDraw].map(([original, results]) => ({ original, results }));
}
