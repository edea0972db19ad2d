import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SegmentedControl } from '../ui/SegmentedControl';
import { FilterChips } from './FilterChips';
import { LegendButton } from './LegendButton';
import type { ShopBrowser } from './useShopBrowser';

const VIEW_MODES = ['map', 'list'] as const;

export type ViewMode = (typeof VIEW_MODES)[number];

interface MapToolbarProps {
  browser: ShopBrowser;
  viewMode: ViewMode;
  onViewModeChange: (viewMode: ViewMode) => void;
}

export function MapToolbar({ browser, viewMode, onViewModeChange }: MapToolbarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    // The background extends under the status bar, to keep it legible above the pins.
    <View
      className="gap-1 bg-background pb-2"
      style={{ marginTop: -insets.top, paddingTop: insets.top }}
    >
      <View className="flex-row gap-2 px-5 pt-3">
        <View className="flex-1">
          <SegmentedControl
            label={t('map.viewMode.label')}
            options={VIEW_MODES.map((value) => ({ value, label: t(`map.viewMode.${value}`) }))}
            value={viewMode}
            onChange={onViewModeChange}
          />
        </View>
        <LegendButton summary={browser.summary} />
      </View>
      <FilterChips filters={browser.filters} onChange={browser.setFilters} />
    </View>
  );
}
