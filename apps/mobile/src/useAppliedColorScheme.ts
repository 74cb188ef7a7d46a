import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from './data';
import { PALETTES, type ColorScheme } from './design-system';
import { useServices } from './ports/ServicesProvider';

/** Returns the colour scheme that the user prefers, and applies it to the native views. */
export function useAppliedColorScheme(): ColorScheme {
  const { device } = useServices();
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    device.setTheme(theme);
  }, [device, theme]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return colorScheme;
}
