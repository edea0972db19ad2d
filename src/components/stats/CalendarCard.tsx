import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addMonths, listCalendarWeeks, sumRecordCounts } from '../../domain/calendar';
import { getMonthOf } from '../../domain/dates';
import { WEEKDAYS } from '../../domain/weekdayVariance';
import { useFormatters } from '../../hooks/useFormatters';
import { useCalendarMonth } from '../../hooks/useStatistics';
import type { CalendarMonth } from '../../services/statistics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { CalendarDay } from './CalendarDay';

interface CalendarProps {
  calendar: CalendarMonth;
  today: string;
}

interface CalendarHeaderProps extends CalendarProps {
  onSelectMonth: (month: string) => void;
}

function CalendarHeader({ calendar, today, onSelectMonth }: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { month, days, hasEarlierRecords, hasLaterRecords } = calendar;
  return (
    <View className="-mr-3 -mt-1 flex-row items-center">
      <View aria-live="polite" className="flex-1">
        <AppText role="heading" variant="title">
          {formatDate(month, 'monthYear')}
        </AppText>
        <AppText variant="label" color="secondary">
          {t('common.bowlCount', { count: sumRecordCounts(days) })}
        </AppText>
      </View>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('stats.calendar.previousMonth')}
        isDisabled={!hasEarlierRecords && month <= getMonthOf(today)}
        onPress={() => onSelectMonth(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('stats.calendar.nextMonth')}
        isDisabled={!hasLaterRecords && month >= getMonthOf(today)}
        onPress={() => onSelectMonth(addMonths(month, 1))}
      />
    </View>
  );
}

function CalendarGrid({ calendar, today }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const totalsByDate = new Map(calendar.days.map((total) => [total.date, total]));
  return (
    <View className="-mx-4 -mb-2">
      <View aria-hidden className="mb-1 flex-row">
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="chart" color="secondary" className="flex-1 text-center">
            {t(`stats.weekdays.${weekday}`)}
          </AppText>
        ))}
      </View>
      {listCalendarWeeks(calendar.month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, weekdayIndex) =>
            date === null ? (
              <View key={weekdayIndex} className="flex-1" />
            ) : (
              <CalendarDay
                key={date}
                date={date}
                isToday={date === today}
                total={totalsByDate.get(date)}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

export function CalendarCard({ today }: { today: string }): ReactElement {
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const calendarQuery = useCalendarMonth(selectedMonth ?? getMonthOf(today));
  return (
    <QueryContent query={calendarQuery} placeholder={<Skeleton blockHeights={[350]} />}>
      {(calendar) => (
        <Card>
          <CalendarHeader calendar={calendar} today={today} onSelectMonth={setSelectedMonth} />
          <CalendarGrid calendar={calendar} today={today} />
        </Card>
      )}
    </QueryContent>
  );
}
