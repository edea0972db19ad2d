import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { WeekdayVariance } from '../domain/weekdayVariance';
import { loadWeekdayVariance } from '../services/statistics';
import { RECORDS_QUERY_KEY } from './useRecords';
import { useServiceContext } from './useServiceContext';

/** The data has seven rows, Monday to Sunday. */
export function useWeekdayVariance(shopId: string): UseQueryResult<WeekdayVariance[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'weekdayVariance', shopId],
    queryFn: () => loadWeekdayVariance(context, shopId),
  });
}
