import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Sheet as TamaguiSheet } from 'tamagui';
import { READABLE_WIDTH } from '../layout/useLayout';
import { MOTION_DURATION_MS, RADII } from '../theme/metrics';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useAndroidBack } from './useAndroidBack';
import { useSheetStack } from './useSheetStack';

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** For content that handles vertical drags itself. The default is `isTall`. */
  isDragDisabled?: boolean;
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

function MountedSheet({ isOpen, isDragDisabled, ...contentProps }: SheetProps): ReactNode {
  const { onClose, title, isTall = false } = contentProps;
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  useAndroidBack(isOpen, onClose);

  return (
    <TamaguiSheet
      modal
      open={isOpen}
      onOpenChange={(isOpening: boolean) => !isOpening && onClose()}
      aria-label={title}
      snapPointsMode="fit"
      dismissOnSnapToBottom
      disableDrag={isDragDisabled ?? isTall}
      transitionConfig={{ type: 'timing', duration }}
    >
      <TamaguiSheet.Overlay bg="scrim" opacity={1} />
      <TamaguiSheet.Container width="100%" maxW={READABLE_WIDTH} self="center">
        <TamaguiSheet.Background
          bg="surface"
          borderTopLeftRadius={RADII.sheet}
          borderTopRightRadius={RADII.sheet}
        />
        <SheetLayer isOpen={isOpen} onClose={onClose}>
          <SheetContent {...contentProps} />
        </SheetLayer>
      </TamaguiSheet.Container>
    </TamaguiSheet>
  );
}

interface SheetLayerProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  children: ReactNode;
}

/** Separate from `MountedSheet`, so that a change of the sheet stack renders only this view. */
function SheetLayer({ isOpen, onClose, children }: SheetLayerProps): ReactNode {
  const { isCovered } = useSheetStack(isOpen);
  return (
    // Without `collapsable`, no native view would receive VoiceOver's escape gesture.
    <View
      collapsable={false}
      aria-hidden={!isOpen || isCovered}
      style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
      onAccessibilityEscape={onClose}
    >
      {children}
    </View>
  );
}
