import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { TONES, type Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

const SIZES = {
  small: { height: 24, padding: 9, iconSize: 15, textVariant: 'smallStrong' },
  large: { height: 34, padding: 12, iconSize: 17, textVariant: 'control' },
} as const;

/** The negative margin keeps the full touch target without spreading the rows of a `ChipRow`. */
const TARGET_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  marginVertical: -4,
  maxWidth: '100%',
  justifyContent: 'center',
} as const;

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** The default is large for a pressable chip and small otherwise. */
  size?: keyof typeof SIZES;
  onPress?: () => void;
  /** Makes the chip one choice among several, filled while it is selected. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  size,
  onPress,
  isSelected,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const { color, surface } = TONES[isSelected ? 'solid' : tone];
  const { height, padding, iconSize, textVariant } = SIZES[size ?? (onPress ? 'large' : 'small')];
  const chip = (
    <XStack
      minH={height}
      maxW="100%"
      pl={icon ? padding - 2 : padding}
      pr={padding}
      py={2}
      gap="1"
      items="center"
      rounded={height / 2}
      bg={surface}
    >
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} color={color} shrink={1}>
        {label}
      </Text>
    </XStack>
  );
  if (onPress === undefined) return chip;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={TARGET_STYLE}
    >
      {chip}
    </Touchable>
  );
}

/** Lays chips out in lines that wrap. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <XStack flexWrap="wrap" items="center" gap="2">
      {children}
    </XStack>
  );
}
