import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { View } from 'tamagui';
import { Touchable } from '../primitives/Touchable';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADII, SHADOWS } from '../theme/metrics';

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Follows `isOn` only, so it does not flip while a consent dialog is still unanswered. */
export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
    >
      <View
        width={TRACK_WIDTH}
        p={TRACK_PADDING}
        rounded={RADII.pill}
        bg={isOn ? 'accent' : 'switchTrack'}
      >
        <Animated.View style={[{ width: THUMB_SIZE }, thumbStyle]}>
          <View
            height={THUMB_SIZE}
            rounded={RADII.pill}
            bg="switchThumb"
            boxShadow={SHADOWS.control}
          />
        </Animated.View>
      </View>
    </Touchable>
  );
}
