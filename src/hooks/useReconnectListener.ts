import { useEffect, useEffectEvent } from 'react';

import { subscribeToReconnect } from '../services/reconnect';
import { useServiceContext } from './useServiceContext';

/** Calls `listener` each time the phone regains its connection. */
export function useReconnectListener(listener: () => void): void {
  const context = useServiceContext();
  const onReconnect = useEffectEvent(listener);
  useEffect(() => subscribeToReconnect(context, () => onReconnect()), [context]);
}
