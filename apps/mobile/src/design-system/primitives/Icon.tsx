import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon is decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Ionicons testID={`icon-${name}`} name={name} size={size} color={colors[color]} aria-hidden />
  );
}
