import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton, RADII, View, XStack } from '../../design-system';
import { useI18n } from '../../i18n';

const MAX_SCALE = 6;
const BUTTON_ZOOM_FACTOR = 1.6;

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Zooms with two fingers or with the buttons, and moves with one finger. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { t } = useI18n();
  const frame = useSharedValue({ width: 0, height: 0 });
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Zooms around the centre of the frame, and keeps the image from leaving it. */
  function changeViewport(factor: number, changeX: number, changeY: number): void {
    'worklet';
    const current = viewport.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const maxX = (frame.get().width * (scale - 1)) / 2;
    const maxY = (frame.get().height * (scale - 1)) / 2;
    const appliedFactor = scale / current.scale;
    viewport.set({
      scale,
      x: clamp(current.x * appliedFactor + changeX, -maxX, maxX),
      y: clamp(current.y * appliedFactor + changeY, -maxY, maxY),
    });
  }

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      changeViewport(event.scaleChange, 0, 0);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: (event) => {
      'worklet';
      changeViewport(1, event.changeX, event.changeY);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View flex={1} rounded={RADII.field} bg="surfaceMuted" overflow="hidden">
      <GestureDetector gesture={gesture}>
        <Animated.View
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) =>
            frame.set({ width: layout.width, height: layout.height })
          }
        >
          {/* Android would otherwise decode the photo at the size of the frame. */}
          <Animated.Image
            source={{ uri }}
            accessibilityLabel={label}
            resizeMode="contain"
            resizeMethod="none"
            style={[styles.fill, imageStyle]}
          />
        </Animated.View>
      </GestureDetector>
      <XStack position="absolute" r={10} b={10} gap="2">
        <IconButton
          icon="remove"
          label={t('review.photo.zoomOut')}
          onPress={() => changeViewport(1 / BUTTON_ZOOM_FACTOR, 0, 0)}
        />
        <IconButton
          icon="add"
          label={t('review.photo.zoomIn')}
          onPress={() => changeViewport(BUTTON_ZOOM_FACTOR, 0, 0)}
        />
      </XStack>
    </View>
  );
}
