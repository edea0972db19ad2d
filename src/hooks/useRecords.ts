import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { RecordFilter } from '../db/recordFilter';
import { findRecord, type RecordCursor } from '../db/recordRepository';
import type { BowlRecord } from '../domain/bowlRecord';
import type { LogSummary } from '../domain/logSummary';
import { loadLogSummary, loadRecordPage, type RecordPage } from '../services/records/loadRecords';
import { useServiceContext } from './useServiceContext';

/** The first element of the key of every query that is derived from records. */
export const RECORDS_QUERY_KEY = 'records';

export type RecordPagesQuery = UseInfiniteQueryResult<InfiniteData<RecordPage>>;

/** Returns the function that refreshes every screen after a write to the records. */
export function useInvalidateRecords(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    void queryClient.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY] });
  }, [queryClient]);
}

export function useRecordQueryOptions(recordId: string): UseQueryOptions<BowlRecord | null> {
  const { database } = useServiceContext();
  return {
    queryKey: [RECORDS_QUERY_KEY, 'detail', recordId],
    queryFn: () => findRecord(database, recordId),
  };
}

export function useRecord(recordId: string): UseQueryResult<BowlRecord | null> {
  return useQuery(useRecordQueryOptions(recordId));
}

export function useRecordPages(filter: RecordFilter): RecordPagesQuery {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: [RECORDS_QUERY_KEY, 'pages', filter],
    queryFn: ({ pageParam }) => loadRecordPage(context, filter, pageParam),
    initialPageParam: null as RecordCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function useLogSummary(): UseQueryResult<LogSummary> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'summary'],
    queryFn: () => loadLogSummary(context),
  });
}
