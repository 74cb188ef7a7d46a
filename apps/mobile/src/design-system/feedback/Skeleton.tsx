import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { XStack, YStack } from 'tamagui';
import { useI18n } from '../../i18n';
import { ListGroup } from '../lists/ListGroup';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing block in the place of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = 7 }: SkeletonProps): ReactNode {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted },
        pulseStyle,
      ]}
    />
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useI18n();
  return (
    <YStack accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <XStack key={index} py="4" gap="3" items="center">
            <Skeleton width={38} height={38} radius={RADII.tile} />
            <YStack flex={1} gap="2">
              <Skeleton width="60%" />
              <Skeleton width="35%" height={10} />
            </YStack>
          </XStack>
        ))}
      </ListGroup>
    </YStack>
  );
}
