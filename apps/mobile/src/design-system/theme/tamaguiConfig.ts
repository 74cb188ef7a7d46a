import { animations } from '@tamagui/config/animations-reanimated';
import { createV6Config } from '@tamagui/config/v6-base';
import { createTamagui } from 'tamagui';
import { PALETTES, type Palette } from './colors';

/** Adds the names that Tamagui's own components read. */
function createTheme(palette: Palette) {
  return { ...palette, color: palette.textPrimary, 'shadow-color': palette.scrim };
}

const baseConfig = createV6Config({
  themes: { light: createTheme(PALETTES.light), dark: createTheme(PALETTES.dark) },
});

export const tamaguiConfig = createTamagui({
  ...baseConfig,
  animations,
  settings: {
    ...baseConfig.settings,
    onlyAllowShorthands: false,
    // The user can override the system theme.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
    // `flex` and `position` behave as in React Native's own views.
    styleCompat: 'react-native',
    defaultPosition: 'relative',
  },
});

type AppConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads its types from this interface.
  interface TamaguiCustomConfig extends AppConfig {}
}
