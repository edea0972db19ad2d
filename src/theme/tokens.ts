/** Each key is also a Tailwind colour, as in `bg-card` and `border-outline`. */
export const colors = {
  background: '#111318',
  group: '#191c20',
  card: '#1d2024',
  field: '#282a2f',
  selected: '#33353a',
  scrim: '#000000b3',

  text: '#e2e2e9',
  secondary: '#c4c6d0',
  placeholder: '#9aa0aa',

  outline: '#44474f',
  divider: '#2b2d35',
  error: '#ffb4ab',

  primary: '#ffffff',
  onPrimary: '#0f1117',

  /** Reserved for signboards, the yokozuna, earned badges and the app icon. */
  signboard: '#ffd60a',
  onSignboard: '#111111',
} as const;

export type ColorName = keyof typeof colors;

/** Always accompanied by a label, so that colour is never the only cue. */
export const varianceColors = { above: '#8ed9aa', normal: '#6b6f7a', below: '#d0bcff' } as const;

/** Each key is also a Tailwind radius, as in `rounded-card`. */
export const radii = { field: 12, item: 16, card: 24 } as const;

export const SCREEN_PADDING = 20;
export const MIN_TOUCH_TARGET = 48;
