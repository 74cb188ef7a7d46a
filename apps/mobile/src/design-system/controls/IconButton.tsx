import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const VARIANTS = {
  surface: { color: 'textPrimary', surface: 'surface', iconSize: 20 },
  primary: { color: 'onAccent', surface: 'accent', iconSize: 26 },
  plain: { color: 'textTertiary', surface: undefined, iconSize: 20 },
} as const;

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.4 },
});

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
  const colors = useColors();
  const { color, surface, iconSize } = VARIANTS[variant];
  const surfaceStyle = surface && { backgroundColor: colors[surface], boxShadow: SHADOWS.card };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, surfaceStyle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
