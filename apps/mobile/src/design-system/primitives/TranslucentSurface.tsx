import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { View } from 'tamagui';
import { useActiveColorScheme } from '../theme/useColors';

/** Fills its parent with frosted glass. Android blurs too slowly for that, and gets a solid fill. */
export function TranslucentSurface({ radius = 0 }: { radius?: number }): ReactNode {
  const colorScheme = useActiveColorScheme();
  if (Platform.OS === 'android')
    return <View position="absolute" inset={0} rounded={radius} bg="surface" />;

  return (
    <View position="absolute" inset={0} rounded={radius} overflow="hidden">
      <BlurView
        intensity={60}
        tint={colorScheme}
        style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
      />
      <View flex={1} bg="surfaceTranslucent" />
    </View>
  );
}
