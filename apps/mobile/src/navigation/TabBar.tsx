import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  RADII,
  SHADOWS,
  SIDE_RAIL_WIDTH,
  TAB_BAR_HEIGHT,
  TranslucentSurface,
  useLayout,
  View,
  XStack,
  YStack,
} from '../design-system';
import type { TabParamList } from './routes';
import { TabButton } from './TabButton';

const MAX_BAR_WIDTH = 480;

/** A floating pill at the bottom of a phone, and a rail at the side of a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { hasSideRail, tabBarOffset } = useLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function openTab(route: { key: string; name: string }): void {
    // A tab that is already open scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      isInRail={hasSideRail}
      onPress={() => openTab(route)}
    />
  ));

  if (hasSideRail) {
    return (
      <View
        role="navigation"
        width={SIDE_RAIL_WIDTH + insets.left}
        pl={insets.left}
        pt={insets.top}
        bg="surface"
        borderRightWidth={1}
        borderColor="border"
      >
        <YStack role="tablist" p="2" gap="1">
          {buttons}
        </YStack>
      </View>
    );
  }
  if (isKeyboardVisible) return null;

  return (
    <View
      role="navigation"
      position="absolute"
      l={0}
      r={0}
      b={tabBarOffset}
      px="3"
      items="center"
      pointerEvents="box-none"
    >
      <View width="100%" maxW={MAX_BAR_WIDTH} rounded={RADII.pill} boxShadow={SHADOWS.floating}>
        <TranslucentSurface radius={TAB_BAR_HEIGHT / 2} />
        <XStack role="tablist" height={TAB_BAR_HEIGHT} p={5}>
          {buttons}
        </XStack>
      </View>
    </View>
  );
}
