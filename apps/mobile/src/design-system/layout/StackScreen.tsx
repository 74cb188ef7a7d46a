import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, YStack } from 'tamagui';
import { useI18n } from '../../i18n';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { SCREEN_GAP, SCREEN_MARGIN } from '../theme/metrics';
import { HEADER_HEIGHT, HeaderBar } from './HeaderBar';
import { HeaderGradient } from './HeaderGradient';
import { ScreenBody, type ScreenContentProps } from './ScreenBody';
import { useSidePadding } from './useLayout';

/** At display size, a word such as "Transferrinsättigung" is wider than a 320 pt screen. */
const LONG_WORD_PATTERN = /[^\s-]{16}/;

interface StackScreenProps<Item> extends ScreenContentProps<Item> {
  title: string;
  /** Shows the title large above the content, and in the bar only after scrolling. */
  isTitleLarge?: boolean;
  /** Shown beneath a large title. */
  subtitle?: string;
  /** `IconButton`s at the end of the bar. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  hasGradient?: boolean;
  /** Widens the content on a tablet, for `Columns`. */
  isWide?: boolean;
}

/** The scaffold of a pushed screen. The first screen of the stack gets no back button. */
export function StackScreen<Item>({
  title,
  isTitleLarge = false,
  subtitle,
  actions,
  footer,
  hasGradient = false,
  isWide,
  children,
  ...contentProps
}: StackScreenProps<Item>): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);
  const insets = useSafeAreaInsets();
  const side = useSidePadding({ isWide });
  const footerSide = useSidePadding({});
  const [isScrolled, setIsScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const padding = {
    top: insets.top + HEADER_HEIGHT + 4,
    bottom: SCREEN_MARGIN + (footer ? 0 : insets.bottom),
    side,
  };

  function storeFooterHeight(event: LayoutChangeEvent): void {
    setFooterHeight(event.nativeEvent.layout.height);
  }

  return (
    <View role="main" flex={1} bg="background">
      {hasGradient && <HeaderGradient isVisible={!isScrolled} />}
      <HeaderBar isScrolled={isScrolled} sidePadding={side}>
        {!isFirstScreen && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View flex={1} aria-hidden={isTitleLarge}>
          {(!isTitleLarge || isScrolled) && (
            <Text
              variant="heading"
              headingLevel={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={{ fontSize: 17 }}
            >
              {title}
            </Text>
          )}
        </View>
        {actions}
      </HeaderBar>
      <ScreenBody
        {...contentProps}
        padding={padding}
        footerHeight={footer ? footerHeight : 0}
        onScrolledChange={setIsScrolled}
      >
        {isTitleLarge && (
          <YStack px="1" gap={2}>
            <Text variant={LONG_WORD_PATTERN.test(title) ? 'title' : 'display'} headingLevel={1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text color={hasGradient ? 'textPrimary' : 'textSecondary'}>{subtitle}</Text>
            )}
          </YStack>
        )}
        {children}
      </ScreenBody>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          // A list does not need the height, and would render all its rows again for it.
          onLayout={contentProps.list ? undefined : storeFooterHeight}
        >
          <YStack
            px={footerSide}
            pt={SCREEN_GAP}
            pb={insets.bottom + SCREEN_GAP}
            gap="2"
            bg="surface"
            borderTopWidth={1}
            borderColor="border"
          >
            {footer}
          </YStack>
        </KeyboardStickyView>
      )}
    </View>
  );
}
