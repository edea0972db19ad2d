import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type MonthTotal, sumRecordCounts } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useMonthTotals } from '../../hooks/useStatistics';
import { getMonthAxisLabel } from '../../i18n/statsLabels';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { BarChart } from './BarChart';

interface MonthChartProps {
  totals: MonthTotal[];
  currentMonth: string;
}

function MonthChart({ totals, currentMonth }: MonthChartProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const firstMonth = totals[0]?.month ?? currentMonth;
  const columns = totals.map(({ month, recordCount }) => ({
    key: month,
    axisLabel: getMonthAxisLabel(language, month),
    accessibilityLabel: t('stats.periodLabel', {
      period: formatDate(month, 'monthYear'),
      bowls: t('common.bowlCount', { count: recordCount }),
    }),
    segments: [
      { value: recordCount, color: month === currentMonth ? colors.primary : colors.placeholder },
    ],
  }));
  return (
    <View className="gap-1.5">
      <BarChart columns={columns} barWidth={16} />
      <View aria-hidden className="flex-row justify-between">
        {[firstMonth, currentMonth].map((month) => (
          <AppText key={month} variant="chart" color="placeholder">
            {formatDate(month, 'monthYear')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function MonthTotalsCard({ currentMonth }: { currentMonth: string }): ReactElement {
  const { t } = useTranslation();
  const totalsQuery = useMonthTotals(currentMonth);
  return (
    <QueryContent query={totalsQuery} placeholder={<Skeleton blockHeights={[248]} />}>
      {(totals) => (
        <Card
          title={t('stats.months.title')}
          caption={t('stats.months.total', {
            bowls: t('common.bowlCount', { count: sumRecordCounts(totals) }),
          })}
        >
          <MonthChart totals={totals} currentMonth={currentMonth} />
        </Card>
      )}
    </QueryContent>
  );
}
