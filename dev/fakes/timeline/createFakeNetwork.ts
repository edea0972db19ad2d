import { type AxiosAdapter, AxiosError } from 'axios';

import type { NetworkMonitor } from '../../../src/platform/networkMonitor';
import { createAxiosAdapter } from './axiosAdapter';
import { handleRequest } from './handleRequest';
import { DAILY_LIMIT_REACHED, type FakeRequest, type FakeResponse } from './protocol';
import type { FakeStore } from './store';

const SLOW_RESPONSE_DELAY_MS = 4_000;

export type NetworkMode = 'online' | 'slow' | 'offline' | 'dailyLimit';

/** Decides the response to `request`. The server receives it only if `deliver` is called. */
export type Interceptor = (
  request: FakeRequest,
  deliver: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

/** One phone's connection to the fake timeline server. */
export interface FakeNetwork {
  store: FakeStore;
  adapter: AxiosAdapter;
  monitor: NetworkMonitor;
  /** Every request that the app has attempted, oldest first. */
  requests: FakeRequest[];
  interceptor: Interceptor | null;
  setMode: (mode: NetworkMode) => void;
}

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function createFakeNetwork(store: FakeStore): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let mode: NetworkMode = 'online';

  async function sendRequest(request: FakeRequest): Promise<FakeResponse> {
    network.requests.push(request);
    if (mode === 'offline') throw createNetworkError();
    if (mode === 'dailyLimit' && request.route === 'POST /posts') return DAILY_LIMIT_REACHED;
    if (mode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));

    const deliver = (): FakeResponse => handleRequest(store, request);
    return network.interceptor ? network.interceptor(request, deliver) : deliver();
  }

  const network: FakeNetwork = {
    store,
    adapter: createAxiosAdapter(sendRequest),
    monitor: {
      isOnline: () => Promise.resolve(mode !== 'offline'),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    requests: [],
    interceptor: null,
    setMode(nextMode) {
      mode = nextMode;
      listeners.forEach((listener) => listener(mode !== 'offline'));
    },
  };
  return network;
}
