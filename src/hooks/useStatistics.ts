import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Badge } from '../domain/badges';
import type { MonthTotal } from '../domain/calendar';
import type { WeekdayVariance } from '../domain/weekdayVariance';
import { loadBadges } from '../services/badges';
import {
  type CalendarMonth,
  loadCalendarMonth,
  loadMonthTotals,
  loadWeekdayVariance,
} from '../services/statistics';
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

/** The data has seven rows, Monday to Sunday. */
export function useWeekdayVariance(shopId: string): UseQueryResult<WeekdayVariance[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'weekdayVariance', shopId],
    queryFn: () => loadWeekdayVariance(context, shopId),
  });
}
