import fc from 'fast-check';

const SEED = 20_270_110;

/** Checks a property with a fixed seed, so that a failure can be reproduced. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: SEED, numRuns: 300 });
}

/** Numbers as laboratories print them: up to three decimal places. */
export const labNumberArbitrary = fc.integer({ min: 0, max: 1e9 }).map((digits) => digits / 1000);

export const rangeArbitrary = fc
  .tuple(labNumberArbitrary, labNumberArbitrary)
  .filter(([first, second]) => first !== second)
  .map(([first, second]) => ({ low: Math.min(first, second), high: Math.max(first, second) }));

export const isoDateArbitrary = fc
  .date({ min: new Date('1901-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
