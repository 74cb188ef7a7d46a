import type { ReactNode } from 'react';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share a label. */
  accessibilityLabel?: string;
  isSmall?: boolean;
  /** Any colour but the accent is underlined, so that the text still reads as an action. */
  color?: ColorName;
}

/** The negative margin keeps the full touch target without making the surrounding row taller. */
const TARGET_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  marginVertical: -12,
  justifyContent: 'center',
  flexShrink: 1,
} as const;

/** An inline action without a background, such as "Edit date". */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  isSmall = false,
  color = 'accent',
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={TARGET_STYLE}>
      <Text
        variant={isSmall ? 'smallStrong' : 'bodyStrong'}
        color={color}
        style={{
          paddingVertical: 12,
          textDecorationLine: color === 'accent' ? 'none' : 'underline',
        }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
