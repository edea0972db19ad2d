import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoredRecord } from '../../domain/bowlRecord';
import { getShop, getShopColor } from '../../domain/catalog';
import { useFormatters } from '../../hooks/useFormatters';
import { SignboardChip } from '../signboard/SignboardChip';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { Stars } from '../ui/Stars';

/** Shows how a row was read, including the year, the price and the note. */
export function SampleBowlCard({ record }: { record: StoredRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getShopShortName } = useFormatters();
  const shop = getShop(record.shopId);
  const price = record.priceYen === null ? '' : t('common.yen', { amount: record.priceYen });
  return (
    <View accessible className="gap-2 rounded-item bg-card px-4 py-3">
      <View className="flex-row items-center gap-2">
        <ColorDot color={getShopColor(shop)} />
        <AppText variant="title" className="flex-1">
          {getShopShortName(shop)}
        </AppText>
        {record.score !== null && <Stars score={record.score} size={14} />}
      </View>
      <View className="gap-1">
        <AppText variant="label" color="secondary">
          {formatDate(record.servedAt, 'dateTime')}
        </AppText>
        <AppText variant="label" color="secondary" numberOfLines={2}>
          {[record.menuName, price, record.note].filter((text) => text !== '').join(' · ')}
        </AppText>
      </View>
      <SignboardChip order={record} />
    </View>
  );
}
