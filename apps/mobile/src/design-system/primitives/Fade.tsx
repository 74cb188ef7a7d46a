import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/metrics';

interface FadeProps {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades decoration in and out. Reanimated skips the animation under Reduce Motion. */
export function Fade({ isVisible, style, children }: FadeProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[{ pointerEvents: 'none' }, style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
