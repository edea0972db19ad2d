import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VARIANCES } from '../../domain/bowlRecord';
import type { WeekdayVariance } from '../../domain/weekdayVariance';
import { varianceColors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { BarChart } from './BarChart';

export function WeekdayChart({ tallies }: { tallies: WeekdayVariance[] }): ReactElement {
  const { t } = useTranslation();
  const columns = tallies.map(({ weekday, ...counts }) => {
    const axisLabel = t(`stats.weekdays.${weekday}`);
    return {
      key: weekday,
      axisLabel,
      accessibilityLabel: t('stats.variance.columnLabel', { weekday: axisLabel, ...counts }),
      segments: VARIANCES.map((variance) => ({
        color: varianceColors[variance],
        value: counts[variance],
      })),
    };
  });
  return (
    <View className="gap-3">
      <BarChart columns={columns} barWidth={28} />
      <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
        {VARIANCES.map((variance) => (
          <View key={variance} className="flex-row items-center gap-1.5">
            <ColorDot color={varianceColors[variance]} />
            <AppText variant="label" color="secondary">
              {t(`bowl.variance.${variance}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
