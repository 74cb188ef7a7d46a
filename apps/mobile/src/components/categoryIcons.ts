import type { IconName } from '../design-system';

const CATEGORY_ICONS: Record<string, IconName> = {
  'blood-count': 'water-outline',
  coagulation: 'bandage-outline',
  iron: 'magnet-outline',
  'liver-digestion': 'flask-outline',
  kidney: 'funnel-outline',
  urine: 'beaker-outline',
  'electrolytes-blood-gases': 'flash-outline',
  lipids: 'ellipse-outline',
  'blood-sugar': 'cube-outline',
  'heart-muscle': 'heart-outline',
  thyroid: 'pulse-outline',
  hormones: 'male-female-outline',
  'vitamins-minerals': 'sunny-outline',
  'inflammation-proteins': 'flame-outline',
  'immune-system': 'shield-outline',
  'tumour-markers': 'ribbon-outline',
};

/** A null `categoryId` stands for the user's custom values. */
export function getCategoryIcon(categoryId: string | null): IconName {
  return CATEGORY_ICONS[categoryId ?? ''] ?? 'create-outline';
}
