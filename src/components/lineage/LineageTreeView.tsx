import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildLineageTree } from '../../domain/lineageTree';
import type { LogSummary } from '../../domain/logSummary';
import { AppText } from '../ui/AppText';
import { LineageSection } from './LineageSection';
import { ShopNode } from './ShopNode';

interface LineageTreeViewProps {
  summary: LogSummary;
  onOpenShop: (shopId: string) => void;
}

export function LineageTreeView({ summary, onOpenShop }: LineageTreeViewProps): ReactElement {
  const { t } = useTranslation();
  const { origin, direct, inspired } = buildLineageTree(new Set(summary.visitedShops.keys()));
  return (
    <View className="px-3 pb-6 pt-2">
      <ShopNode node={origin} onOpenShop={onOpenShop} />
      <LineageSection section={direct} onOpenShop={onOpenShop} />
      <View className="self-center rounded-full bg-field px-6 py-3">
        <AppText role="heading" variant="title">
          {t('lineage.progress.inspired', {
            visitedCount: inspired.visitedCount,
            shopCount: inspired.shopCount,
          })}
        </AppText>
      </View>
      <LineageSection hasDashedTrunk section={inspired} onOpenShop={onOpenShop} />
    </View>
  );
}
