import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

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

interface TextVariantStyle extends Pick<TextStyle, 'letterSpacing'> {
  fontFamily: keyof typeof FONT_FAMILIES;
  fontSize: number;
  /** Tamagui reads a bare number as a ratio. */
  lineHeight: `${number}px`;
  textTransform?: 'uppercase';
  /** Large text grows less with the system setting, so that a long word still fits a line. */
  maxFontSizeMultiplier?: number;
}

export const TEXT_VARIANTS = {
  hero: {
    fontFamily: 'extrabold',
    fontSize: 40,
    lineHeight: '46px',
    letterSpacing: -1,
    maxFontSizeMultiplier: 1.3,
  },
  display: {
    fontFamily: 'extrabold',
    fontSize: 32,
    lineHeight: '38px',
    letterSpacing: -0.9,
    maxFontSizeMultiplier: 1.3,
  },
  title: {
    fontFamily: 'bold',
    fontSize: 22,
    lineHeight: '28px',
    letterSpacing: -0.4,
    maxFontSizeMultiplier: 1.6,
  },
  subtitle: { fontFamily: 'bold', fontSize: 18, lineHeight: '24px', letterSpacing: -0.2 },
  value: { fontFamily: 'bold', fontSize: 18, lineHeight: '22px' },
  heading: { fontFamily: 'semibold', fontSize: 16, lineHeight: '21px', letterSpacing: -0.1 },
  paragraph: { fontFamily: 'body', fontSize: 16, lineHeight: '24px' },
  body: { fontFamily: 'body', fontSize: 15, lineHeight: '21px' },
  bodyStrong: { fontFamily: 'semibold', fontSize: 15, lineHeight: '21px' },
  control: { fontFamily: 'semibold', fontSize: 14, lineHeight: '18px' },
  notice: { fontFamily: 'medium', fontSize: 13, lineHeight: '19px' },
  small: { fontFamily: 'body', fontSize: 13, lineHeight: '18px' },
  smallStrong: { fontFamily: 'semibold', fontSize: 13, lineHeight: '18px' },
  label: {
    fontFamily: 'semibold',
    fontSize: 12,
    lineHeight: '16px',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: 'medium', fontSize: 11, lineHeight: '14px', maxFontSizeMultiplier: 1.5 },
  tab: {
    fontFamily: 'semibold',
    fontSize: 11,
    lineHeight: '14px',
    letterSpacing: -0.1,
    maxFontSizeMultiplier: 1,
  },
  mono: { fontFamily: 'mono', fontSize: 12, lineHeight: '17px' },
} as const satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
