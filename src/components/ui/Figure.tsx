import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';

/** The window width that each character needs for three figures to fit side by side on a card. */
const MIN_WINDOW_WIDTH_PER_CHARACTER = { headline: 55, heading: 44 };

function selectVariant(widthPerCharacter: number): TextVariant {
  if (widthPerCharacter >= MIN_WINDOW_WIDTH_PER_CHARACTER.headline) return 'headline';
  return widthPerCharacter >= MIN_WINDOW_WIDTH_PER_CHARACTER.heading ? 'heading' : 'body';
}

interface FigureProps {
  value: string;
  label: string;
  /** The length that determines the font size. Figures with the same one match. */
  characterCount?: number;
  className?: string;
}

/** A large number above its label. A long value is set smaller. */
export function Figure({
  value,
  label,
  characterCount = value.length,
  className = '',
}: FigureProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View accessible className={`items-center ${className}`}>
      <AppText
        variant={selectVariant(width / fontScale / characterCount)}
        weight="bold"
        font="figure"
        className="text-center"
      >
        {value}
      </AppText>
      <AppText variant="label" color="secondary" className="text-center">
        {label}
      </AppText>
    </View>
  );
}
