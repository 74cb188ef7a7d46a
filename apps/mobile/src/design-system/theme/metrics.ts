export const RADII = { card: 20, button: 16, field: 14, tile: 12, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = 16;
export const SCREEN_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const FIELD_HEIGHT = 48;
export const MOTION_DURATION_MS = 200;

export const SHADOWS = {
  card: '0 4px 14px rgba(18, 38, 63, 0.06)',
  control: '0 1px 4px rgba(18, 38, 63, 0.12)',
  floating: '0 8px 24px rgba(11, 20, 34, 0.18)',
} as const;
