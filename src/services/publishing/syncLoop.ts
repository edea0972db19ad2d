import { subscribeToReconnect } from '../reconnect';
import type { ServiceContext } from '../serviceContext';
import { hasSyncWork, syncPosts } from './syncPosts';

export const SYNC_INTERVAL_MS = 15_000;

export interface SyncLoop {
  requestSync: () => void;
  stop: () => void;
}

/** Runs `syncPosts` now, after each change to the queue, on reconnect, and while work remains. */
export function startSyncLoop(context: ServiceContext, onProgress: () => void): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function syncAndSchedule(): Promise<void> {
    let hasWork = true;
    try {
      await syncPosts(context, onProgress);
      hasWork = await hasSyncWork(context);
    } catch (error) {
      console.warn('Failed to sync the publish queue', error);
    }
    clearTimeout(timer);
    // The timer also covers Android's network listener, which can miss the reconnect.
    if (hasWork && !isStopped) timer = setTimeout(requestSync, SYNC_INTERVAL_MS);
  }

  function requestSync(): void {
    void syncAndSchedule();
  }

  const unsubscribeFromReconnect = subscribeToReconnect(context, requestSync);
  context.queueListeners.add(requestSync);
  requestSync();

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFromReconnect();
      context.queueListeners.delete(requestSync);
    },
  };
}
