import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Post } from '../api/types';
import type { ServiceContext } from '../services/serviceContext';
import {
  blockAuthor,
  loadTimelineViewer,
  reportPost,
  type TimelineViewer,
  unblockAuthor,
} from '../services/timeline/moderation';
import { RECORDS_QUERY_KEY } from './useRecords';
import { useServiceContext } from './useServiceContext';

// Derived from records, because deleting or unpublishing one hides its post.
const VIEWER_QUERY_KEY = [RECORDS_QUERY_KEY, 'timelineViewer'];
const REPORT_MUTATION_KEY = ['reportPost'];

export function useTimelineViewer(): UseQueryResult<TimelineViewer> {
  const context = useServiceContext();
  return useQuery({ queryKey: VIEWER_QUERY_KEY, queryFn: () => loadTimelineViewer(context) });
}

function useViewerMutation<Input>(
  service: (context: ServiceContext, input: Input) => Promise<void>,
  mutationKey?: string[],
): UseMutationResult<void, Error, Input> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    mutationFn: (input) => service(context, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: VIEWER_QUERY_KEY }),
  });
}

export function useReportPost(): UseMutationResult<void, Error, string> {
  return useViewerMutation(reportPost, REPORT_MUTATION_KEY);
}

/** Returns the ids of the posts whose report is in flight. */
export function usePendingReportIds(): string[] {
  return useMutationState({
    filters: { mutationKey: REPORT_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as string,
  });
}

export function useBlockAuthor(): UseMutationResult<void, Error, Post> {
  return useViewerMutation(blockAuthor);
}

export function useUnblockAuthor(): UseMutationResult<void, Error, string> {
  return useViewerMutation(unblockAuthor);
}
