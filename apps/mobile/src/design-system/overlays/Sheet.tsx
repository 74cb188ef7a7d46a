import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet as TamaguiSheet, View, XStack, YStack } from 'tamagui';
import { useI18n } from '../../i18n';
import { IconButton } from '../controls/IconButton';
import { READABLE_WIDTH } from '../layout/useLayout';
import { Text } from '../primitives/Text';
import { MOTION_DURATION_MS, RADII, SCREEN_GAP } from '../theme/metrics';
import { useModalBehavior } from './useModalBehavior';

const SHEET_PADDING = 20;
/** Keeps a strip of the screen behind a tall sheet visible. */
const TOP_CLEARANCE = 24;

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, a press outside, a drag downwards and Android's back button. */
  onClose: () => void;
  title: string;
  /** Fills the screen's height and leaves scrolling to `children`, for a search with its list. */
  isTall?: boolean;
  /** For content that handles vertical drags itself. The default is `isTall`. */
  isDragDisabled?: boolean;
  /** Stays visible beneath the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. `children` are mounted only while it is visible, so each opening starts afresh. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);

  useEffect(() => {
    if (isOpen === isMounted) return;
    // Mounting follows the dismissal, so that a field inside can take the focus afterwards.
    Keyboard.dismiss();
    const timer = setTimeout(() => setIsMounted(isOpen), isOpen ? 0 : MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted && <MountedSheet {...props} />;
}

function MountedSheet({
  isOpen,
  onClose,
  title,
  isTall = false,
  isDragDisabled = isTall,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  useModalBehavior(isOpen, onClose);

  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE;
  // The padding lifts the content above the keyboard, and a scrolling body shrinks to make room.
  const bottomPadding = Math.max(keyboardHeight, insets.bottom) + SCREEN_GAP;

  return (
    <TamaguiSheet
      modal
      open={isOpen}
      onOpenChange={(isOpening: boolean) => !isOpening && onClose()}
      aria-label={title}
      snapPointsMode="fit"
      dismissOnSnapToBottom
      disableDrag={isDragDisabled}
      transitionConfig={{ type: 'timing', duration }}
    >
      <TamaguiSheet.Overlay bg="scrim" opacity={1} />
      <TamaguiSheet.Container width="100%" maxW={READABLE_WIDTH} self="center">
        <TamaguiSheet.Background
          bg="surface"
          borderTopLeftRadius={RADII.sheet}
          borderTopRightRadius={RADII.sheet}
        />
        <YStack
          aria-hidden={!isOpen}
          pointerEvents={isOpen ? 'auto' : 'none'}
          onAccessibilityEscape={onClose}
          height={isTall ? maxHeight : undefined}
          maxH={maxHeight}
          pb={bottomPadding}
        >
          <View width={38} height={5} mt={10} self="center" rounded={RADII.pill} bg="border" />
          <XStack pl={SHEET_PADDING} pr="2" py={2} items="center">
            <Text variant="title" headingLevel={1} flex={1} py="2">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
          </XStack>
          {isTall ? (
            <YStack flex={1} px={SHEET_PADDING} gap={SCREEN_GAP}>
              {children}
            </YStack>
          ) : (
            <TamaguiSheet.ScrollView shrink={1} px={0} keyboardShouldPersistTaps="handled">
              <YStack px={SHEET_PADDING} gap={SCREEN_GAP}>
                {children}
              </YStack>
            </TamaguiSheet.ScrollView>
          )}
          {footer && (
            <YStack px={SHEET_PADDING} pt="4" gap="2">
              {footer}
            </YStack>
          )}
        </YStack>
      </TamaguiSheet.Container>
    </TamaguiSheet>
  );
}
