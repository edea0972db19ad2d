import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Variance, VARIANCES } from '../../domain/bowlRecord';
import type { WeekdayVariance } from '../../domain/weekdayVariance';
import { varianceColors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

/** At the maximum, text keeps a contrast above 4.5 on every variance colour. */
const CELL_OPACITY = { min: 0.12, max: 0.36 };

interface CountCellProps {
  variance: Variance;
  count: number;
  maxCount: number;
}

function CountCell({ variance, count, maxCount }: CountCellProps): ReactElement {
  const opacity = CELL_OPACITY.min + ((CELL_OPACITY.max - CELL_OPACITY.min) * count) / maxCount;
  return (
    <View
      role="cell"
      className="min-h-9 flex-1 items-center justify-center overflow-hidden rounded-lg bg-group"
    >
      {count > 0 && (
        <View
          className="absolute inset-0"
          style={{ backgroundColor: varianceColors[variance], opacity }}
        />
      )}
      <AppText
        font="figure"
        weight={count > 0 ? 'bold' : 'regular'}
        color={count > 0 ? 'primary' : 'placeholder'}
      >
        {count}
      </AppText>
    </View>
  );
}

function HeaderRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="row" className="flex-row items-end gap-1 pb-1">
      <AppText role="columnheader" variant="label" color="secondary" className="w-12">
        {t('shop.weekday')}
      </AppText>
      {VARIANCES.map((variance) => (
        <AppText
          key={variance}
          role="columnheader"
          variant="label"
          color="secondary"
          className="flex-1 text-center"
        >
          {t(`bowl.variance.${variance}`)}
        </AppText>
      ))}
    </View>
  );
}

export function WeekdayTable({ rows }: { rows: WeekdayVariance[] }): ReactElement {
  const { t } = useTranslation();
  const maxCount = Math.max(...rows.flatMap((row) => VARIANCES.map((variance) => row[variance])));
  return (
    <View role="table" className="gap-1">
      <HeaderRow />
      {rows.map((row) => {
        const weekday = t(`stats.weekdays.${row.weekday}`);
        return (
          <View
            key={row.weekday}
            accessible
            role="row"
            aria-label={t('stats.variance.columnLabel', { ...row, weekday })}
            className="flex-row items-center gap-1"
          >
            <AppText role="rowheader" weight="semibold" className="w-12">
              {weekday}
            </AppText>
            {VARIANCES.map((variance) => (
              <CountCell
                key={variance}
                variance={variance}
                count={row[variance]}
                maxCount={maxCount}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}
