export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
  gutter: 20,
} as const;

export const radii = {
  badge: 6,
  thumbnail: 10,
  option: 14,
  card: 18,
  sheet: 24,
  pill: 999,
} as const;

export const durationsMs = { fast: 100, normal: 200, slow: 300 } as const;

/** After a save the route draws, and then the score ring fills. Each takes this long. */
export const SCORE_REVEAL_DURATION_MS = 600;

export const spring = { damping: 15, stiffness: 150, mass: 1 } as const;

export const MIN_TOUCH_SIZE = 44;
