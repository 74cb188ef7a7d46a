/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function computeQuantile(values: number[], fraction: number): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.min(values.length - 1, Math.floor(values.length * fraction))] ?? 0;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the numbers from `-limit` to `limit` that are multiples of `step`. */
export function listSteps(limit: number, step: number): number[] {
  const stepCount = Math.round(limit / step);
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index - stepCount) * step);
}

/** Returns the first of `options` with the highest score. */
export function findBest<Option>(
  options: Option[],
  getScore: (option: Option) => number,
): Option | undefined {
  const scores = options.map(getScore);
  return options[scores.indexOf(Math.max(...scores))];
}
