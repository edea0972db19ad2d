import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Badge } from '../domain/badges';
import type { MonthTotal } from '../domain/calendar';
import { loadBadges } from '../services/badges';
import { type CalendarMonth, loadCalendarMonth, loadMonthTotals } from '../services/statistics';
import { RECORDS_QUERY_KEY } from './useRecords';
import { useServiceContext } from './useServiceContext';

export function useBadges(): UseQueryResult<Badge[]> {
  const context = useServiceContext();
  return useQuery({ queryKey: [RECORDS_QUERY_KEY, 'badges'], queryFn: () => loadBadges(context) });
}

export function useCalendarMonth(month: string): UseQueryResult<CalendarMonth> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'calendar', month],
    queryFn: () => loadCalendarMonth(context, month),
    placeholderData: keepPreviousData,
  });
}

export function useMonthTotals(lastMonth: string): UseQueryResult<MonthTotal[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'monthTotals', lastMonth],
    queryFn: () => loadMonthTotals(context, lastMonth),
  });
}
