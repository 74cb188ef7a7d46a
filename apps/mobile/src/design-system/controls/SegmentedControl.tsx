import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import type { Option } from './option';

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.field },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field - TRACK_PADDING,
  },
});

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: SHADOWS.control };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="control"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
