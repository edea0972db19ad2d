import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getShopColor, type Shop } from '../../domain/catalog';
import type { ShopSummary } from '../../domain/logSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { playHaptic } from '../../platform/haptics';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';

interface ShopOptionProps {
  option: ShopSummary;
  isSelected: boolean;
  onPress: () => void;
}

function ShopOption({ option, isSelected, onPress }: ShopOptionProps): ReactElement {
  const { t } = useTranslation();
  const { getShopShortName } = useFormatters();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-field px-3 py-2 active:opacity-70 ${isSelected ? 'bg-selected' : ''}`}
    >
      <ColorDot color={getShopColor(option.shop)} />
      <AppText weight="semibold" className="flex-1">
        {getShopShortName(option.shop)}
      </AppText>
      {isSelected && <Icon name="check" size={20} />}
      <AppText variant="label" color="secondary">
        {t('common.bowlCount', { count: option.visitCount })}
      </AppText>
    </Pressable>
  );
}

interface ShopSelectorProps {
  options: ShopSummary[];
  selectedShop: Shop;
  onSelect: (shopId: string) => void;
}

export function ShopSelector({ options, selectedShop, onSelect }: ShopSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { getShopShortName } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const shopName = getShopShortName(selectedShop);

  function selectShop(shopId: string): void {
    playHaptic('selection');
    onSelect(shopId);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={shopName}
        accessibilityLabel={t('stats.variance.selectorLabel', { shopName })}
        trailingIcon="arrow-drop-down"
        onPress={() => setIsOpen(true)}
        className="-my-1"
      />
      <Sheet
        isVisible={isOpen}
        title={t('stats.variance.selectShop')}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" className="-mx-3">
          {options.map((option) => (
            <ShopOption
              key={option.shop.id}
              option={option}
              isSelected={option.shop.id === selectedShop.id}
              onPress={() => selectShop(option.shop.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
