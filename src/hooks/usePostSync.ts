import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { startSyncLoop, type SyncLoop } from '../services/publishing/syncLoop';
import type { ServiceContext } from '../services/serviceContext';
import { useForegroundListener } from './useForegroundListener';
import { useInvalidateRecords } from './useRecords';
import { invalidateTimeline } from './useTimelinePages';

/** Runs the publish queue's sync loop once startup has produced `context`. */
export function usePostSync(context: ServiceContext | undefined): void {
  const queryClient = useQueryClient();
  const invalidateRecords = useInvalidateRecords();
  const loopRef = useRef<SyncLoop>(null);

  useEffect(() => {
    if (!context) return;
    loopRef.current = startSyncLoop(context, () => {
      invalidateRecords();
      void invalidateTimeline(queryClient);
    });
    return loopRef.current.stop;
  }, [context, invalidateRecords, queryClient]);

  useForegroundListener(() => loopRef.current?.requestSync());
}
