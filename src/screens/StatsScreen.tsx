import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BadgesCard } from '../components/stats/BadgesCard';
import { CalendarCard } from '../components/stats/CalendarCard';
import { FirstBowlPrompt } from '../components/stats/FirstBowlPrompt';
import { MonthTotalsCard } from '../components/stats/MonthTotalsCard';
import { RankingCard } from '../components/stats/RankingCard';
import { TotalsCard } from '../components/stats/TotalsCard';
import { WeekdayChartCard } from '../components/stats/WeekdayChartCard';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { getMonthOf } from '../domain/dates';
import { useDeviceDate } from '../hooks/useCurrentDate';
import { useLogSummary } from '../hooks/useRecords';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useDeviceDate();
  const summaryQuery = useLogSummary();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  // Collapsing a long ranking would otherwise leave the viewport far below it.
  function scrollToTop(): void {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen isTab>
      <ScreenHeader overline={t('stats.overline')} title={t('common.tabs.Stats')} />
      <ScrollView ref={scrollViewRef} contentContainerClassName="grow gap-3 px-5 pb-5">
        <QueryContent
          query={summaryQuery}
          placeholder={<Skeleton blockHeights={[174, 360, 500]} />}
        >
          {(summary) => (
            <>
              <TotalsCard summary={summary} />
              <RankingCard summary={summary} onCollapse={scrollToTop} />
              <BadgesCard />
              <WeekdayChartCard summary={summary} />
              <CalendarCard today={today} />
              <MonthTotalsCard currentMonth={getMonthOf(today)} />
            </>
          )}
        </QueryContent>
      </ScrollView>
      {summaryQuery.data?.bowlCount === 0 && <FirstBowlPrompt message={t('stats.emptyMessage')} />}
    </Screen>
  );
}
