import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { YStack } from 'tamagui';
import { SCREEN_GAP } from '../theme/metrics';
import { useColors } from '../theme/useColors';

/** The header collapses beyond this scroll offset. */
const COLLAPSE_OFFSET = 24;
/** Leaves room for a field's error text above the keyboard. */
const FIELD_CLEARANCE = 72;
/** How far beyond the viewport a list mounts rows once it has scrolled, so that it opens quickly. */
const DRAW_DISTANCE = 250;

export interface ScreenContentProps<Item> {
  /** Stacked with the standard gap. With `list`, they scroll above its items. */
  children?: ReactNode;
  /** Makes the screen a virtualised list. */
  list?: Pick<
    FlashListProps<Item>,
    | 'data'
    | 'renderItem'
    | 'keyExtractor'
    | 'getItemType'
    | 'ListEmptyComponent'
    | 'ListFooterComponent'
  >;
  /**
   * How many items `list` starts with, for tall `children`: FlashList mounts a viewport of items
   * even if they are out of view. The rest follow on the first scroll, or at once if there is room.
   */
  initialItemCount?: number;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

export interface ScreenBodyHandle {
  scrollToTop: () => void;
}

interface ScreenBodyProps<Item> extends ScreenContentProps<Item> {
  ref?: Ref<ScreenBodyHandle>;
  padding: { top: number; bottom: number; side: number };
  /** The height of a footer that rides on the keyboard. */
  footerHeight?: number;
  onScrolledChange: (isScrolled: boolean) => void;
}

/** The scrolling part of every screen. */
export function ScreenBody<Item>({
  ref,
  children,
  list,
  initialItemCount,
  onRefresh,
  padding,
  footerHeight = 0,
  onScrolledChange,
}: ScreenBodyProps<Item>): ReactNode {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isFullRenderEnabled, setIsFullRenderEnabled] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  useImperativeHandle(ref, () => ({
    scrollToTop() {
      listRef.current?.scrollToOffset({ offset: 0, animated: true });
      scrollViewRef.current?.scrollTo({ y: 0 });
    },
  }));

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  const contentPadding = {
    paddingTop: padding.top,
    paddingBottom: padding.bottom,
    paddingHorizontal: padding.side,
  };
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 32,
    tabIndex: 0,
    onScroll: (event) => {
      setIsFullRenderEnabled(true);
      onScrolledChange(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        progressViewOffset={padding.top}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } satisfies ScrollViewProps;

  if (list !== undefined) {
    const isTruncated = !isFullRenderEnabled && initialItemCount !== undefined;
    return (
      <FlashList
        {...scrollProps}
        {...list}
        ref={listRef}
        data={isTruncated ? list.data?.slice(0, initialItemCount) : list.data}
        onEndReached={isTruncated ? () => setIsFullRenderEnabled(true) : undefined}
        onEndReachedThreshold={0}
        drawDistance={isFullRenderEnabled ? DRAW_DISTANCE : 0}
        automaticallyAdjustKeyboardInsets
        // Android has no keyboard insets, so the last rows would stay behind the keyboard.
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={<YStack gap={SCREEN_GAP}>{children}</YStack>}
      />
    );
  }

  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      ref={scrollViewRef}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      contentContainerStyle={{ ...contentPadding, flexGrow: 1 }}
    >
      <YStack grow={1} gap={SCREEN_GAP}>
        {children}
      </YStack>
    </KeyboardAwareScrollView>
  );
}
