export const MAX_DECIMALS = 12;

export function roundToDecimals(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** Removes the binary error of a product or a difference: 0.30000000000000004 becomes 0.3. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(12));
}

/** Returns the number of decimal places that `value` needs to be written exactly. */
export function countDecimals(value: number): number {
  let decimals = 0;
  while (decimals < MAX_DECIMALS && roundToDecimals(value, decimals) !== value) decimals += 1;
  return decimals;
}

/** Returns `minuend - subtrahend` with no more decimal places than the operands have. */
export function subtractDecimals(minuend: number, subtrahend: number): number {
  const decimals = Math.max(countDecimals(minuend), countDecimals(subtrahend));
  return roundToDecimals(minuend - subtrahend, decimals);
}
