import { openApp, openTab, pressButton, pressDialogButton } from '../support/app';
import { expect } from '../support/test';
import { FAKE_API_OPTIONS, setNetworkMode } from './fakeApi';
import { test } from './test';

const LONGEST_NICKNAME = '全マシマシ完飲の天地返し名人ブタダブル丸';

test('timeline without posts', async ({ page, t, captureScreen }) => {
  await openApp(page, FAKE_API_OPTIONS);
  await setNetworkMode(page, 'slow');
  await openTab(page, t('common.tabs.Timeline'));
  await captureScreen('timeline-loading');
  await page.getByText(t('timeline.emptyTitle')).waitFor();
  await captureScreen('timeline-empty');
  await setNetworkMode(page, 'offline');
  await pressButton(page, t('timeline.refresh'));
  await page.getByText(t('timeline.offline.noCache')).waitFor();
  await captureScreen('timeline-offline-empty');
});

test('timeline with posts', async ({ page, t, captureScreen }) => {
  await openApp(page, { ...FAKE_API_OPTIONS, posts: 'sample' });
  await openTab(page, t('common.tabs.Timeline'));
  const firstPost = page.getByRole('article').first();
  await firstPost.waitFor();
  await captureScreen('timeline-filled');
  await captureScreen('timeline-filled-tall', { height: 1700 });

  await setNetworkMode(page, 'offline');
  await pressButton(page, t('timeline.refresh'));
  await page.getByText(t('timeline.offline.title')).waitFor();
  await captureScreen('timeline-offline');
  await firstPost.getByRole('button').click();
  await captureScreen('timeline-report-sheet');
  await pressDialogButton(page, t('timeline.report.confirm'));
  await page.getByText(t('timeline.report.failed')).waitFor();
  await captureScreen('timeline-report-failed');
});

test('timeline with a failed next page', async ({ page, t, captureScreen }) => {
  await openApp(page, { ...FAKE_API_OPTIONS, posts: 'sample' });
  await openTab(page, t('common.tabs.Timeline'));
  await page.getByRole('article').first().hover();
  await setNetworkMode(page, 'offline');
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    const retryButton = page.getByRole('button', { name: t('common.retry') });
    await expect(retryButton).toBeInViewport({ ratio: 1, timeout: 1_000 });
  }).toPass();
  await captureScreen('timeline-next-page-failed');
});

test('timeline with the longest values, and blocking', async ({ page, t, captureScreen }) => {
  await openApp(page, { ...FAKE_API_OPTIONS, posts: 'sample' });
  await page.evaluate((nickname) => {
    const posts = window.fakeNetwork.store.createdPosts;
    const buildCall = (level: string) => ({
      garlic: level,
      veg: level,
      fat: level,
      seasoning: level,
    });
    const fullOrder = { call: buildCall('extraMore'), noodleAmount: 'less' };
    Object.assign(posts.at(-1)!, { nickname, shopId: 'fujimaru-kajiwara', ...fullOrder });
    Object.assign(posts.at(-2)!, { shopId: 'unknown', photoKey: 'missing.jpg' });
    Object.assign(posts.at(-3)!, { call: buildCall('none'), photoKey: posts.at(-4)!.photoKey });
  }, LONGEST_NICKNAME);
  await openTab(page, t('common.tabs.Timeline'));
  await page.getByText(t('timeline.post.photoFailed')).waitFor();
  await captureScreen('timeline-longest', { height: 1400 });

  await pressButton(page, t('timeline.report.actionLabel', { nickname: LONGEST_NICKNAME }));
  await pressDialogButton(page, t('timeline.block.action'));
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, new RegExp(t('timeline.block.title')));
  await captureScreen('blocked-authors');
  await pressButton(page, t('timeline.block.unblockLabel', { nickname: LONGEST_NICKNAME }));
  await page.getByText(t('timeline.block.emptyTitle')).waitFor();
  await captureScreen('blocked-authors-empty');
});

test('timeline settings', async ({ page, t, captureScreen }) => {
  await openApp(page, FAKE_API_OPTIONS);
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, new RegExp(t('publishing.nickname.label')));
  await captureScreen('nickname-dialog');
  await pressDialogButton(page, t('common.cancel'));
  await pressButton(page, new RegExp(t('timeline.settings.deleteAll')));
  await captureScreen('delete-all-dialog');
  await pressDialogButton(page, t('common.cancel'));
  await pressButton(page, new RegExp(t('publishing.rules.title')));
  await captureScreen('timeline-rules');
});
