import { useScrollToTop } from '@react-navigation/native';
import { use, useRef, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, YStack } from 'tamagui';
import { Text } from '../primitives/Text';
import { MIN_TOUCH_SIZE, SCREEN_GAP, SCREEN_MARGIN } from '../theme/metrics';
import { HEADER_HEIGHT, HeaderBar } from './HeaderBar';
import { HeaderGradient } from './HeaderGradient';
import { ScreenBody, type ScreenBodyHandle, type ScreenContentProps } from './ScreenBody';
import { TabNoticeContext } from './tabNoticeContext';
import { TAB_BAR_HEIGHT, useLayout, useSidePadding } from './useLayout';

interface TabScreenProps<Item> extends ScreenContentProps<Item> {
  title: string;
  /** Replaces the large title. `title` still appears in the collapsed bar. */
  largeTitle?: ReactNode;
  subtitle?: string;
  /** An `IconButton` that stays in the top corner. */
  action?: ReactNode;
  hasGradient?: boolean;
  /** Widens the content on a tablet, for `Columns`. */
  isWide?: boolean;
}

/** The scaffold of a tab: a large title that collapses into a translucent bar on scroll. */
export function TabScreen<Item>({
  title,
  largeTitle,
  subtitle,
  action,
  hasGradient = false,
  isWide,
  children,
  ...contentProps
}: TabScreenProps<Item>): ReactNode {
  const notices = use(TabNoticeContext);
  const insets = useSafeAreaInsets();
  const { hasSideRail, tabBarOffset } = useLayout();
  const side = useSidePadding({ isWide, hasTabs: true });
  const [isScrolled, setIsScrolled] = useState(false);
  const bodyRef = useRef<ScreenBodyHandle>(null);
  useScrollToTop(bodyRef);
  const bottomInset = hasSideRail ? insets.bottom : tabBarOffset + TAB_BAR_HEIGHT;

  return (
    <View role="main" flex={1} bg="background">
      {hasGradient && <HeaderGradient isVisible={!isScrolled} />}
      <HeaderBar isScrolled={isScrolled} sidePadding={side}>
        <View flex={1} pl="1" pointerEvents="none" aria-hidden>
          {isScrolled && (
            <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          )}
        </View>
        {action}
      </HeaderBar>
      <ScreenBody
        {...contentProps}
        ref={bodyRef}
        padding={{ top: insets.top, bottom: bottomInset + SCREEN_MARGIN, side }}
        onScrolledChange={setIsScrolled}
      >
        <YStack px="1" mb={subtitle === undefined ? -SCREEN_GAP / 2 : 0}>
          <View minH={HEADER_HEIGHT} pr={action ? MIN_TOUCH_SIZE : 0} justify="center">
            {largeTitle ?? (
              <Text variant="display" headingLevel={1}>
                {title}
              </Text>
            )}
          </View>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </YStack>
        {notices}
        {children}
      </ScreenBody>
    </View>
  );
}
