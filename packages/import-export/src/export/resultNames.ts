import { findLabValue } from '@venula/catalogue';
import { getMeasuredId, type Language, type Result } from '@venula/domain';

/** Returns the name of what `result` measures, or its id if this release does not know it. */
export function getResultName(
  result: Result,
  customValue: { name: string } | null,
  language: Language,
): string {
  const id = getMeasuredId(result);
  return customValue?.name ?? findLabValue(id)?.names[language] ?? id;
}
