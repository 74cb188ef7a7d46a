const light = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEF6',
  /** Tints the blur of the tab bar and the collapsed header. */
  surfaceTranslucent: 'rgba(255, 255, 255, 0.9)',
  border: '#E2E9F3',
  scrim: 'rgba(11, 20, 34, 0.45)',
  textPrimary: '#12263F',
  textSecondary: '#4F6478',
  textTertiary: '#5F7389',
  accent: '#1D68D0',
  onAccent: '#FFFFFF',
  accentSurface: '#E7F0FD',
  inRange: '#0B7647',
  inRangeSurface: '#E1F5EA',
  rangeBand: '#A9E2C4',
  high: '#BE2F28',
  highSurface: '#FDE9E7',
  low: '#6643CC',
  lowSurface: '#EFEAFD',
  warning: '#855400',
  warningSurface: '#FFF3D6',
  headerGradient: '#2C7BE5',
  switchTrack: '#8495AB',
  switchThumb: '#FFFFFF',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0B1422',
  surface: '#16233A',
  surfaceMuted: '#22324D',
  surfaceTranslucent: 'rgba(28, 42, 68, 0.92)',
  border: '#263754',
  scrim: 'rgba(0, 0, 0, 0.6)',
  textPrimary: '#F1F5FB',
  textSecondary: '#B0BFD3',
  textTertiary: '#93A5BD',
  accent: '#72AEFF',
  onAccent: '#08172B',
  accentSurface: '#1A3357',
  inRange: '#5FD79C',
  inRangeSurface: '#12382D',
  rangeBand: '#23694C',
  high: '#FF9187',
  highSurface: '#44232A',
  low: '#BBA6FF',
  lowSurface: '#2E2956',
  warning: '#F3C45E',
  warningSurface: '#3B3118',
  headerGradient: '#1D68D0',
  switchTrack: '#5F7389',
  switchThumb: '#FFFFFF',
};

export const PALETTES = { light, dark };
export type ColorScheme = keyof typeof PALETTES;

/** Pairs of a text colour and the surface on which it reaches a contrast of 4.5:1. */
export const TONES = {
  neutral: { color: 'textSecondary', surface: 'surfaceMuted' },
  accent: { color: 'accent', surface: 'accentSurface' },
  solid: { color: 'onAccent', surface: 'accent' },
  inRange: { color: 'inRange', surface: 'inRangeSurface' },
  low: { color: 'low', surface: 'lowSurface' },
  high: { color: 'high', surface: 'highSurface' },
  warning: { color: 'warning', surface: 'warningSurface' },
} as const satisfies Record<string, { color: ColorName; surface: ColorName }>;
export type Tone = keyof typeof TONES;
