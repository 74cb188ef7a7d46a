import { createContext, use } from 'react';
import { PALETTES, type ColorScheme, type Palette } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Returns the theme's colours as plain strings, for SVG, Skia and React Native's own views. */
export function useColors(): Palette {
  return PALETTES[useActiveColorScheme()];
}
