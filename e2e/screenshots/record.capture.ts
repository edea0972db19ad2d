import { copyFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildBowlRecord } from '../../dev/testing/builders';
import type { BowlRecord } from '../../src/domain/bowlRecord';
import { openApp, pressButton, receiveSharedFile } from '../support/app';
import { buildLongestRecord, buildTypicalRecord } from './sampleRecords';
import { getScreenshotPath, test } from './test';

async function openRecord(page: Page, record: BowlRecord) {
  await openApp(page, { records: [record] });
  await pressButton(page, new RegExp(`· ${record.menuName}`));
  await page.getByRole('link').waitFor();
}

test('typical record', async ({ page, t, captureScreen }) => {
  await openRecord(page, buildTypicalRecord());
  await captureScreen('record');
  await pressButton(page, t('record.photo', { number: 1, total: 2 }));
  await captureScreen('record-photo-viewer');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.delete'));
  await captureScreen('record-delete-dialog');
});

test('record with the longest values', async ({ page, t, captureScreen }) => {
  await openRecord(page, buildLongestRecord());
  await captureScreen('record-longest', { height: 2500 });
  const image = await receiveSharedFile(page, t('record.shareSignboard'));
  await copyFile(image.path, getScreenshotPath('record-shared-image'));
});

test('record without a call', async ({ page, captureScreen }) => {
  await openRecord(page, buildBowlRecord());
  await captureScreen('record-no-call');
});
