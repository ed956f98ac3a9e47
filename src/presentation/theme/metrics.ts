export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { chip: 8, input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const MIN_BUTTON_HEIGHT = 52;

export const MAX_SHEET_WIDTH = 560;
/** Width limit of single-column screens on tablets. */
export const MAX_COLUMN_WIDTH = 680;

export const SHADOWS = {
  card: '0 2px 8px rgba(16, 26, 46, 0.07)',
  floating: '0 8px 24px rgba(6, 12, 24, 0.28)',
} as const;

export const FADE_DURATION_MS = 180;
