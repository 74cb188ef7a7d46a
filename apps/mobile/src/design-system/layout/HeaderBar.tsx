import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../lists/Divider';
import { TranslucentSurface } from '../primitives/TranslucentSurface';
import { MOTION_DURATION_MS } from '../theme/metrics';

export const HEADER_HEIGHT = 60;

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  touchTransparent: { pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  content: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'box-none',
  },
});

interface HeaderBarProps {
  isScrolled: boolean;
  sidePadding: number;
  children: ReactNode;
}

/** Floats over the top of a screen. It is clear at first and frosted once content is beneath it. */
export function HeaderBar({ isScrolled, sidePadding, children }: HeaderBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, !isScrolled && styles.touchTransparent, { paddingTop: insets.top }]}>
      {isScrolled && (
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={styles.backdrop}
        >
          <TranslucentSurface />
          <Divider />
        </Animated.View>
      )}
      <View style={[styles.content, { paddingHorizontal: sidePadding }]}>{children}</View>
    </View>
  );
}
