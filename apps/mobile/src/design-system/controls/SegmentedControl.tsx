import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../theme/metrics';
import type { Option } from './option';

const TRACK_PADDING = 3;
const SEGMENT_STYLE = { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING } as const;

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
  return (
    <XStack role="radiogroup" aria-label={label} rounded={RADII.field} bg="surfaceMuted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={SEGMENT_STYLE}
          >
            <View
              grow={1}
              px="1"
              items="center"
              justify="center"
              rounded={RADII.field - TRACK_PADDING}
              bg={isSelected ? 'surface' : undefined}
              boxShadow={isSelected ? SHADOWS.control : undefined}
            >
              <Text
                variant="control"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                text="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </XStack>
  );
}
