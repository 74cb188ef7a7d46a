import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Each weight is a family of its own, because Android cannot select a loaded font by weight. */
export const FONT_FAMILIES = {
  body: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  mono: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
};

export const TEXT_STYLES = StyleSheet.create({
  hero: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  display: {
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.9,
  },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subtitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  value: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 18,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  heading: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.1,
  },
  paragraph: { fontFamily: FONT_FAMILIES.body, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 18 },
  notice: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: FONT_FAMILIES.body, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14 },
  tab: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 12, lineHeight: 17 },
});
export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_CAPTION_SCALE = 1.5;

/** These grow less with the system's text size, so that a long word still fits a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  display: 1.3,
  title: 1.6,
  caption: MAX_CAPTION_SCALE,
  tab: 1,
};
