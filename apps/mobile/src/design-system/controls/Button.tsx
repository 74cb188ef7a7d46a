import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { TONES } from '../theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const VARIANTS = {
  primary: TONES.solid,
  secondary: TONES.accent,
  destructive: TONES.high,
  plain: { color: 'accent', surface: undefined },
} as const;

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a button inside a card. */
  isCompact?: boolean;
  /** The share of a row's width that the button takes. */
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  flex,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { color, surface } = isDisabled ? TONES.neutral : VARIANTS[variant];
  const backgroundColor = surface && variant !== 'plain' ? colors[surface] : undefined;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { flex, backgroundColor }]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text variant="heading" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
