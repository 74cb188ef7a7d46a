import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';
import { Divider } from '../lists/Divider';
import { Fade } from '../primitives/Fade';
import { TranslucentSurface } from '../primitives/TranslucentSurface';

export const HEADER_HEIGHT = 60;

interface HeaderBarProps {
  isScrolled: boolean;
  sidePadding: number;
  children: ReactNode;
}

/** Floats over the top of a screen. It is clear at first and frosted once content is beneath it. */
export function HeaderBar({ isScrolled, sidePadding, children }: HeaderBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      position="absolute"
      t={0}
      l={0}
      r={0}
      z={1}
      pt={insets.top}
      pointerEvents={isScrolled ? 'auto' : 'box-none'}
    >
      <Fade isVisible={isScrolled} style={StyleSheet.absoluteFill}>
        <TranslucentSurface />
        <Divider position="absolute" l={0} r={0} b={0} />
      </Fade>
      <XStack
        height={HEADER_HEIGHT}
        px={sidePadding}
        gap={10}
        items="center"
        pointerEvents="box-none"
      >
        {children}
      </XStack>
    </View>
  );
}
