import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getShopColor, type Shop } from '../../domain/catalog';
import type { ShopSection } from '../../domain/shopSections';
import { useFormatters } from '../../hooks/useFormatters';
import { playHaptic } from '../../platform/haptics';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';

interface ShopPickerRowProps {
  shop: Shop;
  section: ShopSection;
  /** The number of visits or the distance. */
  detail: string | undefined;
  onSelect: (shop: Shop) => void;
}

export function ShopPickerRow({
  shop,
  section,
  detail,
  onSelect,
}: ShopPickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { getShopShortName, getShopArea } = useFormatters();
  const kindPrefix = section.id === shop.kind ? '' : `${t(`bowl.shopKind.${shop.kind}`)} · `;
  const topClass = shop === section.shops[0] ? 'rounded-t-item' : 'border-t border-divider';
  const bottomClass = shop === section.shops.at(-1) ? 'rounded-b-item' : '';
  return (
    <Pressable
      role="button"
      onPress={() => {
        playHaptic('selection');
        onSelect(shop);
      }}
      className={`min-h-16 flex-row items-center gap-3 bg-card px-4 py-3 active:bg-field ${topClass} ${bottomClass}`}
    >
      <ColorDot color={getShopColor(shop)} />
      <View className="flex-1">
        <AppText variant="title">{getShopShortName(shop)}</AppText>
        <AppText variant="label" color="secondary">
          {kindPrefix + getShopArea(shop)}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="control" color="secondary">
          {detail}
        </AppText>
      )}
    </Pressable>
  );
}
