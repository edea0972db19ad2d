import type { Page } from '@playwright/test';

import { buildErrorResponse, DAILY_LIMIT_REACHED } from '../../dev/fakes/timeline/protocol';
import { openApp, openTab, pressButton, pressDialogButton } from '../support/app';
import { acceptRules, getVisibleText } from '../support/publishing';
import { FAKE_API_OPTIONS, setNetworkMode, setResponse } from './fakeApi';
import { buildTypicalRecord } from './sampleRecords';
import { test } from './test';

async function openTodayRecord(page: Page) {
  const record = buildTypicalRecord();
  await openApp(page, { ...FAKE_API_OPTIONS, records: [record] });
  await pressButton(page, new RegExp(`· ${record.menuName}`));
}

test('first publish', async ({ page, t, captureScreen }) => {
  await openTodayRecord(page);
  await setNetworkMode(page, 'offline');
  await pressButton(page, t('publishing.publish'));
  await captureScreen('publishing-first-dialog');
  await pressDialogButton(page, t('publishing.firstPublish.confirm'));
  await page.getByRole('alert').waitFor();
  await captureScreen('publishing-first-dialog-error');
  await acceptRules(page, t, 'Mashi');
  await getVisibleText(page, t('publishing.states.pending')).waitFor();
  await captureScreen('publishing-pending');
  await setNetworkMode(page, 'online');
  await getVisibleText(page, t('publishing.states.published')).waitFor();
  await captureScreen('publishing-published');
  await pressButton(page, t('common.back'));
  await captureScreen('publishing-home');
  await openTab(page, t('common.tabs.Timeline'));
  await page.getByRole('article').waitFor();
  await captureScreen('timeline-own-post');
});

test('failed publish', async ({ page, t, captureScreen }) => {
  await openTodayRecord(page);
  await setResponse(page, DAILY_LIMIT_REACHED);
  await pressButton(page, t('publishing.publish'));
  await acceptRules(page, t, 'Mashi');
  await page.getByText(t('publishing.dailyLimitTitle')).waitFor();
  await captureScreen('publishing-daily-limit', { height: 844 });
  await setResponse(page, buildErrorResponse(400, 'nickname_not_allowed'));
  await pressButton(page, t('common.retry'));
  await page.getByText(t('publishing.failures.nicknameRefused')).waitFor();
  await captureScreen('publishing-nickname-refused', { height: 844 });
  await pressButton(page, t('publishing.unpublish'));
  await pressButton(page, t('common.back'));
  await getVisibleText(page, t('publishing.removalTitle')).waitFor();
  await captureScreen('publishing-pending-removal');
});
