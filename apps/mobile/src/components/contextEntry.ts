import { formatNumber, type ContextEntry, type ContextKind, type Language } from '@venula/domain';
import type { IconName } from '../design-system';

export const CONTEXT_KIND_ICONS: Record<ContextKind, IconName> = {
  weight: 'scale-outline',
  activity: 'walk-outline',
  diet: 'nutrition-outline',
  medication: 'medkit-outline',
  condition: 'bandage-outline',
};

/** Returns the text of `entry`, or for a weight its number: "64.5 kg". */
export function formatContextEntry(entry: ContextEntry, language: Language): string {
  if (entry.kind !== 'weight' || entry.numberValue === null) return entry.text;
  return `${formatNumber(entry.numberValue, language)} kg`;
}
