import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Portal, View, XStack } from 'tamagui';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { MOTION_DURATION_MS, RADII, SHADOWS } from '../theme/metrics';

const VARIANTS = {
  success: { icon: 'checkmark-circle', color: 'inRange', durationMs: 2500 },
  error: { icon: 'alert-circle', color: 'high', durationMs: 6000 },
} as const;

/** Above every sheet, so that the result of an action inside one is visible. */
const TOAST_Z_INDEX = 1_000_000;

interface ToastContent {
  message: string;
  variant: keyof typeof VARIANTS;
}

type ShowToast = (message: string, variant?: ToastContent['variant']) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast needs a DesignSystemProvider');
  return showToast;
}

export function useToastState(): { toast: ToastContent | null; showToast: ShowToast } {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VARIANTS[toast.variant].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback<ShowToast>(
    (message, variant = 'success') => setToast({ message, variant }),
    [],
  );
  return { toast, showToast };
}

/** Appears at the top, where neither the keyboard nor the tab bar covers it. */
export function Toast({ message, variant }: ToastContent): ReactNode {
  const insets = useSafeAreaInsets();
  const { icon, color } = VARIANTS[variant];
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
            <Text variant="control" shrink={1}>
              {message}
            </Text>
          </XStack>
        </Animated.View>
      </View>
    </Portal>
  );
}
