import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getShop, getShopColor } from '../../domain/catalog';
import type { UnknownShop } from '../../domain/csv/matchShop';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { abbreviateText } from './abbreviateText';

interface UnknownShopCardProps {
  unknownShop: UnknownShop;
  chosenShopId: string | undefined;
  onChoose: () => void;
  onSkip: () => void;
}

export function UnknownShopCard({
  unknownShop,
  chosenShopId,
  onChoose,
  onSkip,
}: UnknownShopCardProps): ReactElement {
  const { t } = useTranslation();
  const { getShopShortName } = useFormatters();
  const name = abbreviateText(unknownShop.name);
  const shop = chosenShopId === undefined ? null : getShop(chosenShopId);
  return (
    <View className="gap-1 rounded-item bg-card px-4 pb-2 pt-3">
      <View className="flex-row items-baseline gap-3">
        <AppText variant="title" className="flex-1">
          {name}
        </AppText>
        <AppText variant="label" color="secondary">
          {t('csv.preview.rowCount', { count: unknownShop.rowCount })}
        </AppText>
      </View>
      {shop ? (
        <View className="-mr-3 flex-row items-center justify-between">
          <Chip
            icon="check-circle"
            iconColor={getShopColor(shop)}
            label={getShopShortName(shop)}
            trailingIcon="arrow-drop-down"
            accessibilityLabel={t('csv.preview.changeShopFor', {
              name,
              shopName: getShopShortName(shop),
            })}
            onPress={onChoose}
            className="shrink"
          />
          <IconButton
            variant="plain"
            icon="close"
            label={t('csv.preview.skipShop', { name })}
            onPress={onSkip}
          />
        </View>
      ) : (
        <Chip
          icon="search"
          label={t('csv.preview.chooseShop')}
          accessibilityLabel={t('csv.preview.chooseShopFor', { name })}
          onPress={onChoose}
          className="self-start"
        />
      )}
    </View>
  );
}
