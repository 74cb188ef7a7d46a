import type { SummaryValue } from '@venula/domain';

/** Returns the key by which the rule data refers to a result, such as `ferritin:low`. */
export function getFindingKey({ labValueId, verdict }: SummaryValue): string {
  return `${labValueId ?? ''}:${verdict}`;
}
