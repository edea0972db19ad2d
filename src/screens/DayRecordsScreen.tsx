import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '../components/records/RecordList';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { TopBar } from '../components/ui/TopBar';
import { useFormatters } from '../hooks/useFormatters';
import { useRecordPages } from '../hooks/useRecords';
import type { StackScreenProps } from '../navigation/routes';

export function DayRecordsScreen({
  navigation,
  route,
}: StackScreenProps<'DayRecords'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date } = route.params;
  const pagesQuery = useRecordPages({ date });
  return (
    <Screen>
      <TopBar title={formatDate(date, 'longWeekdayMonthDay')} onBack={() => navigation.goBack()} />
      <RecordList
        query={pagesQuery}
        emptyState={
          <EmptyState
            icon="event-busy"
            title={t('stats.day.emptyTitle')}
            message={t('stats.day.emptyMessage')}
            action={{ label: t('stats.day.backToCalendar'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
