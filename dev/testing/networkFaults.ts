import type { FakeContext } from '../fakes/createFakeDependencies';
import { createNetworkError, type Interceptor } from '../fakes/timeline/createFakeNetwork';

/** The server never receives the request. */
export const loseRequest: Interceptor = () => {
  throw createNetworkError();
};

/** The server processes the request, but the app never receives the response. */
export const loseResponse: Interceptor = (_request, deliver) => {
  deliver();
  throw createNetworkError();
};

/** Applies `interceptor` to every request to `route`, and replaces any earlier interceptor. */
export function interceptRoute({ network }: FakeContext, route: string, interceptor: Interceptor) {
  network.interceptor = (request, deliver) =>
    request.route === route ? interceptor(request, deliver) : deliver();
}

export function interceptOnce(context: FakeContext, route: string, interceptor: Interceptor) {
  interceptRoute(context, route, (request, deliver) => {
    context.network.interceptor = null;
    return interceptor(request, deliver);
  });
}

/** Runs `action` while the next request to `route` is in flight. */
export function runDuringRequest(context: FakeContext, route: string, action: () => unknown) {
  interceptOnce(context, route, async (_request, deliver) => {
    await action();
    return deliver();
  });
}

/** Keeps the next request to `route` in flight forever, and resolves when it starts. */
export function suspendRequest(context: FakeContext, route: string) {
  return new Promise<void>((resolve) => {
    runDuringRequest(context, route, () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

export function revokeAuthTokens({ network }: FakeContext) {
  for (const device of network.store.devices.values()) device.authToken = 'revoked';
}
