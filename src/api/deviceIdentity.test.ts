import { createFakeContext, createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { buildErrorResponse } from '../../dev/fakes/timeline/protocol';
import { interceptRoute, revokeAuthTokens } from '../../dev/testing/networkFaults';
import { listRequestRoutes, restartApp } from '../../dev/testing/publishing';
import { createServiceContext } from '../services/serviceContext';
import { loadDeviceIdentity } from './deviceIdentity';

async function createRegisteredContext() {
  const context = await createFakeContext();
  await context.timelineApi.deleteAllPosts();
  context.network.requests = [];
  return context;
}

it('reads the timeline without registering', async () => {
  const context = await createFakeContext();

  await context.timelineApi.listPosts(null);

  expect(listRequestRoutes(context)).toEqual(['GET /posts']);
});

it('sends no token with a read of the timeline', async () => {
  const context = await createRegisteredContext();

  await context.timelineApi.listPosts(null);

  expect(context.network.requests).toMatchObject([{ authToken: null }]);
});

it('registers as anonymous when the user has no nickname', async () => {
  const context = await createFakeContext();

  await context.timelineApi.deleteAllPosts();

  expect(context.network.requests[0]?.body).toMatchObject({ nickname: 'anonymous' });
});

it('reuses the stored token after a restart', async () => {
  const context = await restartApp(await createRegisteredContext());

  await context.timelineApi.deleteAllPosts();

  expect(listRequestRoutes(context)).toEqual(['DELETE /posts/mine']);
});

it('continues the request sequence after a reinstall that keeps only the keychain', async () => {
  const { secureStorage, apiConfig, network } = await createRegisteredContext();
  const context = await createServiceContext({
    ...createFakeDependencies(),
    secureStorage,
    apiConfig,
  });

  await context.timelineApi.deleteAllPosts();

  expect(network.requests).toMatchObject([{ requestSequence: 2 }]);
});

it('keeps the authorId when a 401 makes it register again', async () => {
  const context = await createRegisteredContext();
  const { authorId } = (await loadDeviceIdentity(context.secureStorage))!;
  revokeAuthTokens(context);

  await context.timelineApi.deleteAllPosts();

  expect(await loadDeviceIdentity(context.secureStorage)).toMatchObject({ authorId });
});

it('shares one registration between concurrent 401 responses', async () => {
  const context = await createRegisteredContext();
  revokeAuthTokens(context);

  await Promise.all([context.timelineApi.deleteAllPosts(), context.timelineApi.deleteAllPosts()]);

  expect(listRequestRoutes(context).filter((route) => route === 'POST /devices')).toHaveLength(1);
});

it('rejects after a second 401', async () => {
  const context = await createRegisteredContext();
  interceptRoute(context, 'DELETE /posts/mine', () => buildErrorResponse(401, 'unauthorized'));

  await expect(context.timelineApi.deleteAllPosts()).rejects.toThrow('401');

  expect(listRequestRoutes(context)).toEqual([
    'DELETE /posts/mine',
    'POST /devices',
    'DELETE /posts/mine',
  ]);
});

it('does not replace an identity that is temporarily unreadable', async () => {
  const context = await createRegisteredContext();
  jest.spyOn(context.secureStorage, 'getItem').mockRejectedValue(new Error('Keychain is locked'));

  await expect(context.timelineApi.deleteAllPosts()).rejects.toThrow('Keychain is locked');

  expect(listRequestRoutes(context)).toEqual([]);
});
