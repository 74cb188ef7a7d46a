import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../theme/metrics';

export const READABLE_WIDTH = 640;
const TWO_COLUMN_WIDTH = 1040;
export const TAB_BAR_HEIGHT = 62;
export const SIDE_RAIL_WIDTH = 104;

const SIDE_RAIL_MIN_WINDOW_WIDTH = 700;
const TWO_COLUMN_MIN_WINDOW_WIDTH = 800;
/** The inset of the iOS home indicator has room to spare. Android's button bar fills its inset. */
const TAB_BAR_INSET_OVERLAP = Platform.OS === 'ios' ? 12 : -4;
const MIN_TAB_BAR_OFFSET = 12;
const LARGE_TEXT_SCALE = 1.4;

interface Layout {
  hasSideRail: boolean;
  hasTwoColumns: boolean;
  /** The distance from the bottom of the window to the floating tab bar. */
  tabBarOffset: number;
  /** Whether the system text size is so large that side-by-side content should stack. */
  isTextLarge: boolean;
}

/** Depends on the window and not on the device, so that it follows rotation and split screen. */
export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    hasSideRail: width >= SIDE_RAIL_MIN_WINDOW_WIDTH,
    hasTwoColumns: width >= TWO_COLUMN_MIN_WINDOW_WIDTH,
    tabBarOffset: Math.max(insets.bottom - TAB_BAR_INSET_OVERLAP, MIN_TAB_BAR_OFFSET),
    isTextLarge: fontScale >= LARGE_TEXT_SCALE,
  };
}

/** Returns the side padding that centres a screen's content at a readable width. */
export function useSidePadding({
  isWide = false,
  hasTabs = false,
}: {
  isWide?: boolean;
  hasTabs?: boolean;
}): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { hasSideRail, hasTwoColumns } = useLayout();
  const availableWidth = hasTabs && hasSideRail ? width - SIDE_RAIL_WIDTH - insets.left : width;
  const maxWidth = isWide && hasTwoColumns ? TWO_COLUMN_WIDTH : READABLE_WIDTH;
  const minPadding = SCREEN_MARGIN + Math.max(insets.left, insets.right);
  return Math.max(minPadding, (availableWidth - maxWidth) / 2);
}
