import type { ContextKind } from '@venula/domain';

/** In display order: the kinds that bear most on lab values come first. */
export const CONTEXT_KINDS: ContextKind[] = [
  'medication',
  'condition',
  'weight',
  'diet',
  'activity',
];
