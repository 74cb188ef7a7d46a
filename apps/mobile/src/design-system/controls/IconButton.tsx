import type { ReactNode } from 'react';
import { View } from 'tamagui';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../theme/metrics';

const VARIANTS = {
  surface: { color: 'textPrimary', surface: 'surface', shadow: SHADOWS.card, iconSize: 20 },
  primary: { color: 'onAccent', surface: 'accent', shadow: SHADOWS.card, iconSize: 26 },
  plain: { color: 'textTertiary', surface: undefined, shadow: undefined, iconSize: 20 },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { color, surface, shadow, iconSize } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <View
        width={MIN_TOUCH_SIZE}
        height={MIN_TOUCH_SIZE}
        items="center"
        justify="center"
        rounded={RADII.pill}
        bg={surface}
        boxShadow={shadow}
        opacity={isDisabled ? 0.4 : 1}
      >
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}
