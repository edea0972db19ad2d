import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Rank } from '../../domain/ranking';
import { AppText } from '../ui/AppText';

/** Plates are written in Japanese in both languages, as on a banzuke. */
const PLATE_GLYPHS: Record<Rank['title'], string[]> = {
  yokozuna: ['横', '綱'],
  ozeki: ['大', '関'],
  sekiwake: ['関', '脇'],
  komusubi: ['小', '結'],
  maegashira: ['前', '頭'],
};

const APPEARANCES = {
  yokozuna: { className: 'bg-signboard', color: 'onSignboard' },
  standard: { className: 'bg-selected', color: 'text' },
  vacant: { className: 'border border-dashed border-outline', color: 'placeholder' },
} as const;

interface RankPlateProps {
  rank: Rank;
  /** No shop holds `rank` yet. */
  isVacant?: boolean;
}

/** Decorative: show `getRankLabel` beside it. */
export function RankPlate({ rank, isVacant = false }: RankPlateProps): ReactElement {
  const heldAppearance = rank.title === 'yokozuna' ? APPEARANCES.yokozuna : APPEARANCES.standard;
  const { className, color } = isVacant ? APPEARANCES.vacant : heldAppearance;
  return (
    <View aria-hidden className={`h-12 w-8 items-center justify-center rounded-md ${className}`}>
      {PLATE_GLYPHS[rank.title].map((glyph) => (
        <AppText
          key={glyph}
          variant="title"
          font="signboard"
          color={color}
          allowFontScaling={false}
          className="-my-0.5"
        >
          {glyph}
        </AppText>
      ))}
    </View>
  );
}
