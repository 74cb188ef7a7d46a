import { buildDraw, buildResult } from '@venula/domain/testing';

/** Builds a draw on `date` with one result for each of `resultFields`. */
export function buildDrawWith(date, ...resultFields) {
  return buildDraw({ date, results: resultFields.map((fields) => buildResult(fields)) });
}
