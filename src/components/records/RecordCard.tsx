import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { BowlRecord } from '../../domain/bowlRecord';
import { getShop, getShopColor } from '../../domain/catalog';
import { getDateOf } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { PublishStatusLabel } from '../publishing/PublishStatusLabel';
import { SignboardChip } from '../signboard/SignboardChip';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { ShopName } from '../ui/ShopName';
import { Stars } from '../ui/Stars';
import { RecordPhoto } from './RecordPhoto';

interface RecordCardProps {
  record: BowlRecord;
  /** The phone's date, `YYYY-MM-DD`. */
  today: string;
  /** Without it, the menu name is the title. */
  hasShopName: boolean;
}

export const RecordCard = memo(function RecordCard({
  record,
  today,
  hasShopName,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, getShopShortName } = useFormatters();
  const shop = getShop(record.shopId);
  const [firstPhoto] = record.photos;
  const dateLabel =
    getDateOf(record.servedAt) === today
      ? `${t('common.today')} ${formatDate(record.servedAt, 'time')}`
      : formatDate(record.servedAt, 'weekdayMonthDay');

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
      className="min-h-[104px] flex-row overflow-hidden rounded-item bg-card active:opacity-70"
    >
      <View className="w-[27%] items-center justify-center bg-field">
        <Icon name="ramen-dining" size={36} color={getShopColor(shop)} />
        {firstPhoto && <RecordPhoto photo={firstPhoto} />}
      </View>
      <View className="flex-1 justify-center gap-2 px-3.5 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          {hasShopName ? (
            <ShopName name={getShopShortName(shop)} variant="title" />
          ) : (
            <AppText variant="title" numberOfLines={2} className="shrink">
              {record.menuName}
            </AppText>
          )}
          {record.score !== null && <Stars score={record.score} size={13} />}
        </View>
        <View className="flex-row items-center gap-1.5">
          <ColorDot color={getShopColor(shop)} />
          <AppText variant="label" color="secondary" numberOfLines={1} className="flex-1">
            {hasShopName ? `${dateLabel} · ${record.menuName}` : dateLabel}
          </AppText>
        </View>
        <SignboardChip order={record} />
        <PublishStatusLabel record={record} />
      </View>
    </Pressable>
  );
});
