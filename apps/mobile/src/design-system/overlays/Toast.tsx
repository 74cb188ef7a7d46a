import { use, type ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal, View, XStack } from 'tamagui';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { MOTION_DURATION_MS, RADII, SHADOWS } from '../theme/metrics';
import { ToastContentContext } from './useToast';

const VARIANTS = {
  success: { icon: 'checkmark-circle', color: 'inRange' },
  error: { icon: 'alert-circle', color: 'high' },
} as const;

/** Above every sheet, so that the result of an action inside one is visible. */
const TOAST_Z_INDEX = 1_000_000;

/** Appears at the top, where neither the keyboard nor the tab bar covers it. */
export function Toast(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = use(ToastContentContext);
  if (toast === null) return null;

  const { icon, color } = VARIANTS[toast.variant];
  return (
    <Portal zIndex={TOAST_Z_INDEX}>
      <View
        position="absolute"
        t={insets.top + 8}
        l={16}
        r={16}
        items="center"
        pointerEvents="none"
      >
        <Animated.View
          entering={FadeInUp.duration(MOTION_DURATION_MS)}
          style={{ maxWidth: '100%' }}
        >
          <XStack
            role="status"
            px="4"
            py="3"
            gap="2"
            items="center"
            rounded={RADII.card}
            bg="surface"
            borderWidth={1}
            borderColor="border"
            boxShadow={SHADOWS.floating}
          >
            <Icon name={icon} color={color} />
            <Text variant="control" style={{ flexShrink: 1 }}>
              {toast.message}
            </Text>
          </XStack>
        </Animated.View>
      </View>
    </Portal>
  );
}
