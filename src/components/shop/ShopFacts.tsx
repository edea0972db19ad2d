import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLineage, type Shop } from '../../domain/catalog';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { IconCircle } from '../ui/IconCircle';

function Tag({ label, dotColor }: { label: string; dotColor?: string }): ReactElement {
  return (
    <View className="min-h-8 flex-row items-center gap-2 rounded-full border border-outline px-3">
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <AppText variant="control">{label}</AppText>
    </View>
  );
}

export function ShopFacts({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const { getLineageName, getShopArea } = useFormatters();
  const lineage = getLineage(shop.lineageId);
  const area = getShopArea(shop);
  const isAreaInAddress = shop.address.startsWith(area);
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Tag label={getLineageName(lineage)} dotColor={lineage.color} />
        <Tag label={t(`bowl.shopKind.${shop.kind}`)} />
      </View>
      <View className="flex-row items-center gap-3">
        <IconCircle icon="place" />
        <View className="flex-1">
          {!isAreaInAddress && <AppText weight="semibold">{area}</AppText>}
          <AppText selectable accessibilityLanguage="ja">
            {shop.address}
          </AppText>
        </View>
      </View>
    </View>
  );
}
