import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Lineage, LINEAGES, SHOPS } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ClusterPin, ShopPin } from './Pins';

function PinEntry({ pin, label }: { pin: ReactElement; label: string }): ReactElement {
  return (
    <View className="flex-1 items-center gap-1.5">
      {pin}
      <AppText variant="label" color="secondary" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

interface LineageEntryProps {
  lineage: Lineage;
  summary: LogSummary;
}

function LineageEntry({ lineage, summary }: LineageEntryProps): ReactElement {
  const { getLineageName } = useFormatters();
  const shops = SHOPS.filter((shop) => shop.lineageId === lineage.id);
  const visitedCount = shops.filter((shop) => summary.visitedShops.has(shop.id)).length;
  return (
    <View accessible className="w-1/2 flex-row items-center gap-2.5 py-1.5 pr-1">
      <View className="h-4 w-4 rounded-full" style={{ backgroundColor: lineage.color }} />
      <View className="flex-1">
        <AppText weight="semibold">{getLineageName(lineage)}</AppText>
        <AppText variant="label" font="figure" color="secondary">
          {visitedCount}/{shops.length}
        </AppText>
      </View>
    </View>
  );
}

export function Legend({ summary }: { summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row rounded-item bg-background px-2 py-4">
        <PinEntry pin={<ShopPin color={colors.text} isVisited />} label={t('map.visited')} />
        <PinEntry
          pin={<ShopPin color={colors.text} isVisited={false} />}
          label={t('map.notVisited')}
        />
        <PinEntry pin={<ClusterPin shopCount={3} />} label={t('map.legend.cluster')} />
      </View>
      <AppText role="heading" weight="semibold" color="secondary" className="mt-2">
        {t('map.legend.lineages')}
      </AppText>
      <View className="flex-row flex-wrap">
        {LINEAGES.map((lineage) => (
          <LineageEntry key={lineage.id} lineage={lineage} summary={summary} />
        ))}
      </View>
    </>
  );
}
