export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { sm: 12, md: 14, lg: 18, xl: 24, full: 999 } as const;

export const FONT_SIZES = {
  caption: 13,
  body: 15,
  label: 17,
  title: 22,
  heading: 28,
  display: 36,
} as const;

export type TextSize = keyof typeof FONT_SIZES;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ANIMATION_DURATION_MS = 200;
export const MAX_FONT_SCALE = 2;
/** The limit for pinned areas, which would otherwise leave no room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;
