import type { ServiceContext } from './serviceContext';

/** Calls `listener` once per reconnect, although Android reports one as a series of events. */
export function subscribeToReconnect(
  { networkMonitor }: ServiceContext,
  listener: () => void,
): () => void {
  let wasOnline = false;
  return networkMonitor.subscribe((isOnline) => {
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
}
