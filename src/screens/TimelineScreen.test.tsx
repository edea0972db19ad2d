import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeContext, type FakeContext } from '../../dev/fakes/createFakeDependencies';
import { generatePosts } from '../../dev/sampleData/generatePosts';
import { loseRequest, suspendRequest } from '../../dev/testing/networkFaults';
import {
  arrangePublishedBowl,
  listRequestRoutes,
  NEXT_MIDNIGHT_IN_JAPAN,
  NOON_IN_JAPAN,
  setClock,
} from '../../dev/testing/publishing';
import { openTab, pressButton, pressControl, renderApp } from '../../dev/testing/renderApp';
import type { Post } from '../api/types';
import { deleteRecord } from '../services/records/deleteRecord';
import { blockAuthor } from '../services/timeline/moderation';
import { fetchTimelinePage } from '../services/timeline/timelinePages';

function addServerPost({ network, generateUuid }: FakeContext, overrides: Partial<Post> = {}) {
  const ids = { id: generateUuid(), authorId: generateUuid() };
  const post = { ...generatePosts(1)[0]!, ...ids, nickname: 'Butaro', ...overrides };
  network.store.createdPosts.push(post);
  return post;
}

async function createContextWithPost(overrides?: Partial<Post>) {
  const context = await createFakeContext();
  addServerPost(context, overrides);
  return context;
}

/** Puts Butaro's post on the second page, behind a first page that has no visible post. */
async function createContextWithTwoPages() {
  const context = await createContextWithPost();
  for (let index = 0; index < 20; index++) {
    await blockAuthor(context, addServerPost(context, { nickname: 'Spammer' }));
  }
  return context;
}

async function cachePageAndGoOffline(context: FakeContext) {
  await fetchTimelinePage(context, null);
  context.network.setMode('offline');
}

async function openTimeline(context: FakeContext) {
  await renderApp({ context });
  await openTab('Timeline');
}

beforeEach(() => setClock(NOON_IN_JAPAN));

describe('a post', () => {
  it('shows its shop and its time in Japan', async () => {
    await openTimeline(
      await createContextWithPost({ shopId: 'senrigan', servedAt: '2027-01-09T02:42:00Z' }),
    );

    expect(await screen.findByText('Senrigan · 11:42')).toBeOnTheScreen();
  });

  it('links to its shop', async () => {
    await openTimeline(await createContextWithPost({ shopId: 'senrigan' }));

    await pressControl('link', /Senrigan/);

    expect(await screen.findByRole('button', { name: 'Log here' })).toBeOnTheScreen();
  });

  it('has no link when its shop is not in the catalog', async () => {
    await openTimeline(await createContextWithPost({ shopId: 'unknown' }));

    expect(await screen.findByText(/Unlisted shop/)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  it('is marked "You" instead of offering Report when it is the user’s own', async () => {
    const { context } = await arrangePublishedBowl();

    await openTimeline(context);

    expect(await screen.findByText('You')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Report/ })).not.toBeOnTheScreen();
  });

  it('says so when its photo fails to load', async () => {
    await openTimeline(await createContextWithPost({ photoKey: 'missing.jpg' }));

    fireEvent(await screen.findByLabelText('Photo of Butaro’s bowl'), 'error', { nativeEvent: {} });

    expect(await screen.findByText('Couldn’t load the photo')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a new post after Refresh', async () => {
    const context = await createFakeContext();
    await openTimeline(context);
    await screen.findByText('No bowls yet today');
    addServerPost(context);

    await pressButton('Refresh');

    expect(await screen.findByText('Butaro')).toBeOnTheScreen();
  });

  it('continues to the next page at the end of the list', async () => {
    await openTimeline(await createContextWithTwoPages());

    expect(await screen.findByText('Butaro')).toBeOnTheScreen();
  });

  it('recovers from a failed next page through Retry', async () => {
    const context = await createContextWithTwoPages();
    context.network.interceptor = (request, deliver) =>
      request.cursor === null ? deliver() : loseRequest(request, deliver);
    await openTimeline(context);
    await screen.findByText('Couldn’t load more bowls.');
    context.network.interceptor = null;

    await pressButton('Retry');

    expect(await screen.findByText('Butaro')).toBeOnTheScreen();
  });

  it('moves to the new day at midnight in Japan', async () => {
    await openTimeline(await createContextWithPost());
    await screen.findByText('Butaro');

    setClock(NEXT_MIDNIGHT_IN_JAPAN);

    expect(await screen.findByText('No bowls yet today')).toBeOnTheScreen();
    expect(screen.getByText('Across Japan · Jan 10')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the cached page under a banner', async () => {
    const context = await createContextWithPost();
    await cachePageAndGoOffline(context);

    await openTimeline(context);

    expect(await screen.findByText('Butaro')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('dates a cached page from an earlier day', async () => {
    const context = await createContextWithPost();
    await cachePageAndGoOffline(context);
    setClock(NEXT_MIDNIGHT_IN_JAPAN);

    await openTimeline(context);

    expect(await screen.findByText('Showing the timeline of Sat, Jan 9.')).toBeOnTheScreen();
  });

  it('omits the post of a deleted record from the cached page', async () => {
    const { context, record } = await arrangePublishedBowl();
    addServerPost(context);
    await cachePageAndGoOffline(context);
    await deleteRecord(context, record.id);

    await openTimeline(context);

    await screen.findByText('Butaro');
    expect(screen.queryByText('Mashi')).not.toBeOnTheScreen();
  });

  it('explains the missing cache, then loads on reconnect', async () => {
    const context = await createContextWithPost();
    context.network.setMode('offline');
    await openTimeline(context);
    await screen.findByText(/^Can’t reach the timeline/);

    context.network.setMode('online');

    expect(await screen.findByText('Butaro')).toBeOnTheScreen();
  });
});

describe('the report sheet', () => {
  async function openReportSheet() {
    const context = await createContextWithPost();
    await openTimeline(context);
    await pressButton('Report Butaro’s post');
    return context;
  }

  it('hides the post before the server responds', async () => {
    const context = await openReportSheet();
    void suspendRequest(context, 'POST /posts/:id/report');

    await pressButton('Report post');

    await waitFor(() => expect(screen.queryByText('Butaro')).not.toBeOnTheScreen());
  });

  it('sends the report and keeps the post hidden', async () => {
    const context = await openReportSheet();

    await pressButton('Report post');

    await screen.findByText('Post reported. Thank you.');
    expect(listRequestRoutes(context)).toContain('POST /posts/:id/report');
    expect(screen.queryByText('Butaro')).not.toBeOnTheScreen();
  });

  it('shows the post again when the report fails', async () => {
    const context = await openReportSheet();
    context.network.setMode('offline');

    await pressButton('Report post');

    await screen.findByText(/^Couldn’t send the report/);
    expect(await screen.findByText('Butaro')).toBeOnTheScreen();
  });

  it('blocks the author until Settings undoes it', async () => {
    await openReportSheet();
    await pressButton('Block author');
    await screen.findByText('No bowls yet today');

    await openTab('Settings');
    await pressButton(/Blocked authors/);
    await pressButton('Unblock Butaro');
    await pressButton('Open the timeline');

    expect(await screen.findByRole('button', { name: 'Report Butaro’s post' })).toBeOnTheScreen();
  });
});
