import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { BowlRecord } from '../../domain/bowlRecord';
import { getShop, getShopColor } from '../../domain/catalog';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { ShopName } from '../ui/ShopName';
import { Stars } from '../ui/Stars';

export function RecordHeading({ record }: { record: BowlRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, getShopShortName } = useFormatters();
  const shop = getShop(record.shopId);
  return (
    <View className="-mb-2">
      <View className="flex-row items-center gap-2">
        <ColorDot color={getShopColor(shop)} />
        <AppText color="secondary" className="flex-1">
          {formatDate(record.servedAt, 'dateTime')}
        </AppText>
        {record.score === null ? (
          <AppText color="placeholder">{t('bowl.notRated')}</AppText>
        ) : (
          <Stars score={record.score} size={16} />
        )}
      </View>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
        className="min-h-12 flex-row items-center py-1 active:opacity-70"
      >
        <ShopName name={getShopShortName(shop)} variant="headline" />
        <Icon name="chevron-right" color={colors.placeholder} />
      </Pressable>
    </View>
  );
}
