import { useThemeName } from 'tamagui';
import { PALETTES, type ColorScheme, type Palette } from './colors';

export function useActiveColorScheme(): ColorScheme {
  return useThemeName() === 'dark' ? 'dark' : 'light';
}

/** Returns the theme's colours as plain strings, for SVG, Skia and React Native's own views. */
export function useColors(): Palette {
  return PALETTES[useActiveColorScheme()];
}
