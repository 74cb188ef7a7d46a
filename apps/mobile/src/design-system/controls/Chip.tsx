import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { TONES, type Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingVertical: 2,
  },
  small: { minHeight: 24, paddingHorizontal: 9, borderRadius: 12 },
  large: { minHeight: 34, paddingHorizontal: 12, borderRadius: 17 },
  // A glyph has a margin of its own.
  smallWithIcon: { paddingLeft: 7 },
  largeWithIcon: { paddingLeft: 10 },
  label: { flexShrink: 1 },
  // The negative margin keeps the full touch target without spreading the rows of a `ChipRow`.
  target: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -4,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});

const SIZES = {
  small: {
    style: styles.small,
    iconStyle: styles.smallWithIcon,
    iconSize: 15,
    textVariant: 'smallStrong',
  },
  large: {
    style: styles.large,
    iconStyle: styles.largeWithIcon,
    iconSize: 17,
    textVariant: 'control',
  },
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
  const colors = useColors();
  const { color, surface } = TONES[isSelected ? 'solid' : tone];
  const { style, iconStyle, iconSize, textVariant } = SIZES[size ?? (onPress ? 'large' : 'small')];
  const chip = (
    <View style={[styles.chip, style, icon && iconStyle, { backgroundColor: colors[surface] }]}>
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (onPress === undefined) return chip;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

/** Lays chips out in lines that wrap. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}
