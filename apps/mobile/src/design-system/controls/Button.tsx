import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { XStack } from 'tamagui';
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
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={{ flex }}
    >
      <XStack
        minH={isCompact ? MIN_TOUCH_SIZE : BUTTON_HEIGHT}
        grow={1}
        px="3"
        py="2"
        gap="2"
        items="center"
        justify="center"
        rounded={RADII.button}
        bg={variant === 'plain' ? undefined : surface}
      >
        {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
        {!isBusy && icon && <Icon name={icon} color={color} />}
        <Text variant="heading" color={color} text="center" shrink={1}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
