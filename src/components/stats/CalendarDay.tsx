import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { DayTotal } from '../../domain/calendar';
import { getShop, getShopColor } from '../../domain/catalog';
import { parseLocalDateTime } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

const CELL_CLASS = 'h-12 flex-1 items-center justify-center';

interface CalendarDayProps {
  date: string;
  isToday: boolean;
  total: DayTotal | undefined;
}

function DayCircle({ date, isToday, total }: CalendarDayProps): ReactElement {
  return (
    <View
      className={`rounded-full border-2 p-px ${isToday ? 'border-primary' : 'border-transparent'}`}
    >
      <View
        className="h-8 w-8 items-center justify-center rounded-full"
        style={{ backgroundColor: total ? getShopColor(getShop(total.lastShopId)) : colors.field }}
      >
        <AppText
          variant="control"
          font="figure"
          weight={total ? 'bold' : 'regular'}
          color={total ? 'onPrimary' : 'secondary'}
        >
          {parseLocalDateTime(date).date()}
        </AppText>
      </View>
      {total && total.recordCount > 1 && (
        <View className="absolute -right-1.5 -top-1.5 min-w-[18px] items-center rounded-full border-2 border-card bg-primary px-0.5">
          <AppText
            variant="chart"
            font="figure"
            weight="bold"
            color="onPrimary"
            allowFontScaling={false}
          >
            {total.recordCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** A day with bowls takes the lineage colour of its last bowl, and opens that day's records. */
export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { date, total } = props;

  if (!total) {
    return (
      <View aria-hidden className={CELL_CLASS}>
        <DayCircle {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t('stats.periodLabel', {
        period: formatDate(date, 'longWeekdayMonthDay'),
        bowls: t('common.bowlCount', { count: total.recordCount }),
      })}
      onPress={() => navigation.navigate('DayRecords', { date })}
      className={`${CELL_CLASS} active:opacity-70`}
    >
      <DayCircle {...props} />
    </Pressable>
  );
}
