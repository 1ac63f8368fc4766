// Scales for spacing, corners and sizes, in points.
export const GAP = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, hero: 48 } as const;

export const CORNER = { sm: 8, md: 12, lg: 16, sheet: 24, button: 32, round: 999 } as const;

export const SIZE = {
  /** The smallest touch target. */
  touch: 44,
  button: 52,
  row: 52,
  chip: 34,
  tick: 24,
  dot: 7,
  badge: 9,
  iconSm: 14,
  icon: 20,
  iconLg: 24,
  iconHero: 44,
  avatar: 40,
  medallion: 96,
  memo: 96,
  border: 1,
  stroke: 2,
  /** The coloured bar beside a schedule. */
  bar: 3,
  /** A schedule in the month, where there is no room for its title. */
  mark: 5,
  /** A column of times, on each clock. */
  clock24: 48,
  clock12: 68,
  /** The same for a start and an end. */
  range24: 82,
  range12: 106,
  tabPill: 58,
  /** Widths, counted at the usual text size, below which a header tightens and rows stack. */
  narrow: 360,
  cramped: 270,
  dialog: 400,
  content: 700,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;

/** Centres content on a wide screen. */
export const COLUMN = { width: '100%', maxWidth: SIZE.content, alignSelf: 'center' } as const;
