import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal } from 'tamagui';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { MOTION_DURATION_MS, RADII, SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { ToastContentContext } from './useToast';

const VARIANTS = {
  success: { icon: 'checkmark-circle', color: 'inRange' },
  error: { icon: 'alert-circle', color: 'high' },
} as const;

/** Above every sheet, so that the result of an action inside one is visible. */
const TOAST_Z_INDEX = 1_000_000;

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1 },
});

/** Appears at the top, where neither the keyboard nor the tab bar covers it. */
export function Toast(): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const toast = use(ToastContentContext);
  if (toast === null) return null;

  const { icon, color } = VARIANTS[toast.variant];
  return (
    <Portal zIndex={TOAST_Z_INDEX}>
      <View style={[styles.frame, { top: insets.top + 8 }]}>
        <Animated.View
          role="status"
          entering={FadeInUp.duration(MOTION_DURATION_MS)}
          style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Icon name={icon} color={color} />
          <Text variant="control" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      </View>
    </Portal>
  );
}
