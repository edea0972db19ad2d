import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** A footer outside the scrolling content, so that a long list of bowls cannot hide it. */
export function OpeningStatusNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-2 border-t border-divider px-5 py-3">
      <Icon name="info-outline" size={18} color={colors.secondary} />
      <AppText variant="label" className="shrink">
        {t('shop.openingStatusNotice')}
      </AppText>
    </View>
  );
}
