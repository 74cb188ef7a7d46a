import { useState, type ReactNode } from 'react';
import { View as NativeView, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';
import { useI18n } from '../../i18n';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { RADII, SCREEN_GAP } from '../theme/metrics';
import { SheetScrollView } from './SheetScrollView';

const SHEET_PADDING = 20;
/** Keeps a strip of the screen behind a tall sheet visible. */
const TOP_CLEARANCE = 24;

export interface SheetContentProps {
  /** Called for the close button, a press outside, a drag downwards and Android's back button. */
  onClose: () => void;
  title: string;
  /** Fills the screen's height and leaves scrolling to `children`, for a search with its list. */
  isTall?: boolean;
  /** Stays visible beneath the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The title, body and footer of a sheet, clear of the keyboard and the home indicator. */
export function SheetContent({
  onClose,
  title,
  isTall = false,
  footer,
  children,
}: SheetContentProps): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The keyboard of the screen behind is still closing when the sheet opens, and must not lift it.
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const bottomInset = Math.max(hasHadFocus ? keyboardHeight : 0, insets.bottom);

  return (
    <NativeView onFocus={() => setHasHadFocus(true)}>
      <YStack
        testID="sheet-content"
        height={isTall ? maxHeight : undefined}
        maxH={maxHeight}
        pb={bottomInset + SCREEN_GAP}
      >
        <View width={38} height={5} mt={10} self="center" rounded={RADII.pill} bg="border" />
        <XStack pl={SHEET_PADDING} pr="2" py={2} items="center">
          <Text variant="title" headingLevel={1} style={{ flex: 1, paddingVertical: 8 }}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
        </XStack>
        {isTall ? (
          <YStack flex={1} px={SHEET_PADDING} gap={SCREEN_GAP}>
            {children}
          </YStack>
        ) : (
          <SheetScrollView>
            <YStack px={SHEET_PADDING} gap={SCREEN_GAP}>
              {children}
            </YStack>
          </SheetScrollView>
        )}
        {footer && (
          <YStack px={SHEET_PADDING} pt="4" gap="2">
            {footer}
          </YStack>
        )}
      </YStack>
    </NativeView>
  );
}
