import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DIRECT_SHOPS } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { Figure } from '../ui/Figure';
import { ProgressRing } from '../ui/ProgressRing';

export function SummaryCard({ summary }: { summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatKilograms } = useFormatters();
  return (
    <View className="flex-row items-center rounded-card bg-card px-2 py-4">
      <Figure
        value={formatInteger(summary.bowlCount)}
        label={t('home.summary.bowls')}
        className="flex-1"
      />
      <ProgressRing fraction={summary.visitedDirectCount / DIRECT_SHOPS.length} diameter={108}>
        <Figure
          value={`${summary.visitedDirectCount}/${DIRECT_SHOPS.length}`}
          label={t('bowl.shopKind.direct')}
        />
      </ProgressRing>
      <Figure
        value={formatKilograms(summary.noodleGrams)}
        label={t('home.summary.estimated')}
        className="flex-1"
      />
    </View>
  );
}
