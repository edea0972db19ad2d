import type { Page } from '@playwright/test';

import type { NetworkMode } from '../../dev/fakes/timeline/createFakeNetwork';
import type { FakeResponse } from '../../dev/fakes/timeline/protocol';

export const FAKE_API_OPTIONS = { api: 'fake', controls: 'none' } as const;

export function setNetworkMode(page: Page, networkMode: NetworkMode) {
  return page.evaluate((mode) => window.fakeNetwork.setMode(mode), networkMode);
}

/** Answers every later request with `response`. */
export function setResponse(page: Page, response: FakeResponse) {
  return page.evaluate((fixedResponse) => {
    window.fakeNetwork.interceptor = () => fixedResponse;
  }, response);
}
