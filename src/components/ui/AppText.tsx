import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { type ColorName, colors } from '../../theme/tokens';
import {
  type FontWeight,
  LATIN_FONT_FAMILIES,
  MAX_FONT_SCALE,
  SIGNBOARD_FONT_FAMILY,
  SYSTEM_FONT_WEIGHTS,
  type TextVariant,
  textVariants,
} from '../../theme/typography';

/** `interface` follows the language; `figure` is for numbers; `signboard` for boards and plates. */
type FontRole = 'interface' | 'figure' | 'signboard';

export function useFontStyle(font: FontRole, weight: FontWeight): TextStyle {
  const language = useLanguage();
  if (font === 'signboard') return { fontFamily: SIGNBOARD_FONT_FAMILY };
  if (font === 'figure') {
    return { fontFamily: LATIN_FONT_FAMILIES[weight], fontVariant: ['tabular-nums'] };
  }
  return language === 'ja'
    ? { fontWeight: SYSTEM_FONT_WEIGHTS[weight] }
    : { fontFamily: LATIN_FONT_FAMILIES[weight] };
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  color?: ColorName;
  font?: FontRole;
}

/** All text goes through this component. Use `className` only for layout and alignment. */
export function AppText({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'text',
  font = 'interface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const fontStyle = useFontStyle(font, weight);
  const { fontSize, lineHeight } = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontSize, lineHeight, color: colors[color] }, fontStyle, style]}
      {...textProps}
    />
  );
}
