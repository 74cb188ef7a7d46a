import type { SummaryInput } from './summaryInput.ts';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Returns the 32-bit FNV-1a hash of `input`. A stored summary is outdated once this differs from
 * its `inputFingerprint`. Hermes has no synchronous digest, and no security depends on the hash.
 */
export function getSummaryFingerprint(input: SummaryInput): string {
  let hash = FNV_OFFSET_BASIS;
  for (const codeUnit of JSON.stringify(input).split('')) {
    hash = Math.imul(hash ^ codeUnit.charCodeAt(0), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}
