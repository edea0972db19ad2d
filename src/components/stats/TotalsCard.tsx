import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNextBowlMilestone } from '../../domain/badges';
import type { LogSummary } from '../../domain/logSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { ProgressRing } from '../ui/ProgressRing';

export function TotalsCard({ summary }: { summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatKilograms } = useFormatters();
  const { bowlCount, noodleGrams, spentYen } = summary;
  const milestone = getNextBowlMilestone(bowlCount);
  return (
    <Card className="flex-row items-center">
      <View className="flex-1 items-center gap-2">
        <ProgressRing fraction={bowlCount / milestone} diameter={120} strokeWidth={8}>
          <Figure value={formatInteger(bowlCount)} label={t('stats.totals.bowls')} />
        </ProgressRing>
        <AppText variant="chart" color="placeholder" className="text-center">
          {t('stats.totals.milestone', { milestone: formatInteger(milestone) })}
        </AppText>
      </View>
      <View className="flex-1 gap-3">
        <Figure value={formatKilograms(noodleGrams)} label={t('stats.totals.noodles')} />
        <View className="h-px bg-divider" />
        <Figure value={t('common.yen', { amount: spentYen })} label={t('stats.totals.spent')} />
      </View>
    </Card>
  );
}
