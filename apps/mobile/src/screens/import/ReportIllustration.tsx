import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SHADOWS, useColors, View, YStack } from '../../design-system';

const PAGE = { width: 176, height: 228 };
const LINE_WIDTHS = [136, 116, 136, 124, 136, 106, 136, 82];
const GLOW_HEIGHT = 60;
const SWEEP_DURATION_MS = 1600;
const STATIC_POSITION = 0.55;

function ScanLine(): ReactNode {
  const { accent } = useColors();
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(isMotionReduced ? STATIC_POSITION : 0.1);

  useEffect(() => {
    if (isMotionReduced) return;
    position.set(withRepeat(withTiming(0.95, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [isMotionReduced, position]);

  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * PAGE.height - GLOW_HEIGHT }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', top: 0, left: 0, right: 0 }, style]}>
      {/* The suffixes are the alpha channel. */}
      <LinearGradient colors={[`${accent}00`, `${accent}47`]} style={{ height: GLOW_HEIGHT }} />
      <View height={2} bg="accent" />
    </Animated.View>
  );
}

/** A page of a report, with a line that sweeps it while `isScanning`. */
export function ReportIllustration({ isScanning }: { isScanning: boolean }): ReactNode {
  return (
    <View self="center" rounded={RADII.field} bg="surface" boxShadow={SHADOWS.card} aria-hidden>
      <YStack {...PAGE} px={20} pt={22} gap={12} rounded={RADII.field} overflow="hidden">
        <View width={96} height={7} mb={18} rounded={RADII.pill} bg="surfaceMuted" />
        {LINE_WIDTHS.map((width, index) => (
          <View key={index} width={width} height={7} rounded={RADII.pill} bg="surfaceMuted" />
        ))}
        {isScanning && <ScanLine />}
      </YStack>
    </View>
  );
}
