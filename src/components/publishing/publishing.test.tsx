import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { FakeContext } from '../../../dev/fakes/createFakeDependencies';
import { buildErrorResponse } from '../../../dev/fakes/timeline/protocol';
import { buildBowlRecord } from '../../../dev/testing/builders';
import { interceptOnce } from '../../../dev/testing/networkFaults';
import {
  arrangePendingBowl,
  arrangePublishedBowl,
  buildTodayRecord,
  createPublisherContext,
  listRequestRoutes,
  listServerPosts,
  NEXT_MIDNIGHT_IN_JAPAN,
  NOON_IN_JAPAN,
  saveBowl,
  setClock,
} from '../../../dev/testing/publishing';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import type { BowlRecord } from '../../domain/bowlRecord';

async function openRecordDetail(options: { context?: FakeContext; records?: BowlRecord[] }) {
  const context = await renderApp(options);
  await pressButton(/· Ramen/);
  return context;
}

async function enterNickname(nickname: string) {
  fireEvent.changeText(await screen.findByLabelText('Nickname'), nickname);
}

beforeEach(() => setClock(NOON_IN_JAPAN));

describe('the first publish', () => {
  it('publishes after the user enters a nickname and agrees to the rules', async () => {
    const context = await openRecordDetail({ records: [buildTodayRecord()] });
    await pressButton('Publish');
    await screen.findByRole('heading', { name: 'Timeline rules' });

    await enterNickname('豚太郎');
    await pressButton('Agree');

    expect(await screen.findByText('Published')).toBeOnTheScreen();
    expect(listServerPosts(context)).toMatchObject([{ nickname: '豚太郎' }]);
  });

  it('refuses a long nickname without sending anything', async () => {
    const context = await openRecordDetail({ records: [buildTodayRecord()] });
    await pressButton('Publish');

    await enterNickname('a'.repeat(21));
    await pressButton('Agree');

    expect(await screen.findByText('Keep it to 20 characters or fewer.')).toBeOnTheScreen();
    expect(listRequestRoutes(context)).toEqual([]);
  });
});

describe('Record Detail', () => {
  it('publishes in one tap once the rules are accepted', async () => {
    await openRecordDetail({
      context: await createPublisherContext(),
      records: [buildTodayRecord()],
    });

    await pressButton('Publish');

    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });

  it('disables Publish for a bowl from an earlier day and says why', async () => {
    await openRecordDetail({ records: [buildBowlRecord()] });

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText(/^Only today’s bowls/)).toBeOnTheScreen();
  });

  it('gives the same reason for a pending bowl whose day has ended', async () => {
    const { context } = await arrangePendingBowl();
    setClock(NEXT_MIDNIGHT_IN_JAPAN);

    await openRecordDetail({ context });

    expect(await screen.findByText(/^Only today’s bowls/)).toBeOnTheScreen();
  });

  it('shows the daily limit and publishes through Retry', async () => {
    const { context } = await arrangePendingBowl();
    context.network.setMode('dailyLimit');
    await openRecordDetail({ context });
    await screen.findByText('Daily limit reached');
    context.network.setMode('online');

    await pressButton('Retry');

    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });

  it('publishes after the user replaces a refused nickname', async () => {
    const { context } = await arrangePendingBowl();
    interceptOnce(context, 'POST /posts', () => buildErrorResponse(400, 'nickname_not_allowed'));
    await openRecordDetail({ context });

    await pressButton('Change nickname');
    await enterNickname('Butaro');
    await pressButton('Save');

    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });

  it('says that a removal is waiting after Unpublish offline', async () => {
    const { context } = await arrangePublishedBowl();
    context.network.setMode('offline');
    await openRecordDetail({ context });

    await pressButton('Unpublish');

    expect(await screen.findByText('Waiting to remove from the timeline')).toBeOnTheScreen();
  });
});

it('shows the publish state on Home', async () => {
  const { context } = await arrangePendingBowl();
  context.network.setMode('offline');

  await renderApp({ context });

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('syncs when the app returns to the foreground', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const context = await renderApp();
  // The app has its own `queueListeners`, so this save does not notify its sync loop.
  await saveBowl(context, buildTodayRecord());

  addEventListener.mock.calls.forEach(([, listener]) => listener('active'));

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

it('disables the editor’s toggle for a bowl from an earlier day', async () => {
  await openRecordDetail({ records: [buildBowlRecord()] });

  await pressButton('Edit');

  expect(await screen.findByRole('switch', { name: 'Publish to timeline' })).toBeDisabled();
});

describe('Settings', () => {
  it('shows a changed nickname', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton(/Nickname/);
    await enterNickname('Butaro');
    await pressButton('Save');

    expect(await screen.findByText('Butaro')).toBeOnTheScreen();
  });

  it('deletes all public posts after confirmation', async () => {
    const { context } = await arrangePublishedBowl();
    await renderApp({ context });
    await openTab('Settings');

    await pressButton(/Delete all my public posts/);
    await pressButton('Delete all');

    await waitFor(() => expect(listServerPosts(context)).toEqual([]));
  });
});
