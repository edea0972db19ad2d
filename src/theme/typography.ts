export type FontWeight = 'regular' | 'semibold' | 'bold';

export const textVariants = {
  screenTitle: { fontSize: 30, lineHeight: 36, weight: 'bold' },
  headline: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  title: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  control: { fontSize: 13, lineHeight: 16, weight: 'semibold' },
  label: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  chart: { fontSize: 11, lineHeight: 14, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

/** One family per weight, because Android synthesizes weights of a single custom family. */
export const LATIN_FONT_FAMILIES = {
  regular: 'Onest_400Regular',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} as const;

export const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

export const SIGNBOARD_FONT_FAMILY = 'DelaGothicOne_400Regular';

export const MAX_FONT_SCALE = 1.6;
