import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Shop } from '../../domain/catalog';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../ui/AppText';

const MAX_FONT_SIZE_DP = { oneWord: 48, severalWords: 32 };
const LINE_HEIGHT_RATIO = 1.35;
/** The screen's padding plus the board's frame and padding, on both sides. */
const HORIZONTAL_INSET_DP = 96;

/** Shows the Japanese name in both languages. The English interface adds a caption. */
export function ShopSignboard({ shop }: { shop: Shop }): ReactElement {
  const language = useLanguage();
  const { getShopName } = useFormatters();
  const { width } = useWindowDimensions();
  // Lines break only between words, so the longest word sets the size. A glyph is at most 1 em wide.
  const words = shop.name.split(' ');
  const longestWordLength = Math.max(...words.map((word) => word.length));
  const maxFontSize = words.length === 1 ? MAX_FONT_SIZE_DP.oneWord : MAX_FONT_SIZE_DP.severalWords;
  const fontSize = Math.min(maxFontSize, (width - HORIZONTAL_INSET_DP) / longestWordLength);

  return (
    <View
      accessible
      role="heading"
      aria-label={getShopName(shop)}
      className="rounded-item bg-signboard p-1.5"
    >
      <View className="rounded-field bg-onSignboard p-[3px]">
        <View className="min-h-24 flex-row flex-wrap content-center justify-center gap-x-3 rounded-[9px] bg-signboard p-3">
          {words.map((word) => (
            <AppText
              key={word}
              font="signboard"
              color="onSignboard"
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
            >
              {word}
            </AppText>
          ))}
        </View>
        {language === 'en' && (
          <AppText weight="semibold" color="signboard" className="px-3 pb-1.5 pt-2 text-center">
            {shop.nameEn}
          </AppText>
        )}
      </View>
    </View>
  );
}
