import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getShopColor, type Shop } from '../../domain/catalog';
import { useFormatters } from '../../hooks/useFormatters';
import { playHaptic } from '../../platform/haptics';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';

interface ShopPickerRowProps {
  shop: Shop;
  /** The number of visits or the distance. */
  detail: string | undefined;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (shop: Shop) => void;
}

export function ShopPickerRow({
  shop,
  detail,
  isFirst,
  isLast,
  onSelect,
}: ShopPickerRowProps): ReactElement {
  const { getShopShortName, getShopArea } = useFormatters();
  const topClass = isFirst ? 'rounded-t-item' : 'border-t border-divider';
  return (
    <Pressable
      role="button"
      onPress={() => {
        playHaptic('selection');
        onSelect(shop);
      }}
      className={`min-h-16 flex-row items-center gap-3 bg-card px-4 py-3 active:bg-field ${topClass} ${isLast ? 'rounded-b-item' : ''}`}
    >
      <ColorDot color={getShopColor(shop)} />
      <View className="flex-1">
        <AppText variant="title">{getShopShortName(shop)}</AppText>
        <AppText variant="label" color="secondary">
          {getShopArea(shop)}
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
