import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { PALETTES, type ColorScheme } from '../design-system';

/** The navigators paint their background during a transition. */
export function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: PALETTES[colorScheme].background },
  };
}
