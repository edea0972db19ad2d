import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { SHOP_FILTERS, type ShopFilter, toggleFilter } from '../../domain/shopFilters';
import { Chip } from '../ui/Chip';

const FILTER_LABEL_KEYS = {
  direct: 'bowl.shopKind.direct',
  inspired: 'bowl.shopKind.inspired',
  visited: 'map.visited',
  notVisited: 'map.notVisited',
} as const;

interface FilterChipsProps {
  filters: readonly ShopFilter[];
  onChange: (filters: ShopFilter[]) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-5"
    >
      {SHOP_FILTERS.map((filter) => (
        <Chip
          key={filter}
          isCompact
          label={t(FILTER_LABEL_KEYS[filter])}
          isChecked={filters.includes(filter)}
          onPress={() => onChange(toggleFilter(filters, filter))}
          className="grow"
        />
      ))}
    </ScrollView>
  );
}
