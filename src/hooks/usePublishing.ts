import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PublishFailure } from '../domain/publishing';
import {
  acceptTimelineRules,
  loadPublisherProfile,
  type PublisherProfile,
  saveNickname,
} from '../services/publishing/publisherProfile';
import {
  deleteAllPosts,
  hasPendingRemoval,
  loadPublishFailure,
  publishRecord,
  retryPost,
  unpublishRecord,
} from '../services/publishing/publishQueue';
import type { ServiceContext } from '../services/serviceContext';
import { RECORDS_QUERY_KEY, useInvalidateRecords } from './useRecords';
import { useServiceContext } from './useServiceContext';

const PROFILE_QUERY_KEY = ['publisherProfile'];

export type PublishingMutation<Input> = UseMutationResult<void, Error, Input>;

function usePublishingMutation<Input>(
  service: (context: ServiceContext, input: Input) => Promise<void>,
): PublishingMutation<Input> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const invalidateRecords = useInvalidateRecords();
  return useMutation({
    mutationFn: (input) => service(context, input),
    onSuccess: async () => {
      invalidateRecords();
      await queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    },
  });
}

export function usePublishRecord(): PublishingMutation<string> {
  return usePublishingMutation(publishRecord);
}

export function useUnpublishRecord(): PublishingMutation<string> {
  return usePublishingMutation(unpublishRecord);
}

export function useRetryPost(): PublishingMutation<string> {
  return usePublishingMutation(retryPost);
}

export function useDeleteAllPosts(): PublishingMutation<void> {
  return usePublishingMutation(deleteAllPosts);
}

export function useSaveNickname(): PublishingMutation<string> {
  return usePublishingMutation(saveNickname);
}

export function useAcceptTimelineRules(): PublishingMutation<string> {
  return usePublishingMutation(acceptTimelineRules);
}

export function usePublisherProfile(): UseQueryResult<PublisherProfile> {
  const context = useServiceContext();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => loadPublisherProfile(context) });
}

export function usePublishFailure(recordId: string): UseQueryResult<PublishFailure | null> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'publishFailure', recordId],
    queryFn: () => loadPublishFailure(context, recordId),
  });
}

export function useHasPendingRemoval(): boolean {
  const context = useServiceContext();
  const { data } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'pendingRemoval'],
    queryFn: () => hasPendingRemoval(context),
  });
  return data ?? false;
}
