import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildBowlRecord, buildPhoto } from '../dev/testing/builders';
import {
  openApp,
  openFreshInstall,
  openTab,
  pickFiles,
  pressButton,
  receiveSharedFile,
} from './support/app';
import { buildZipPayload } from './support/backup';
import { expect, test } from './support/test';

const RECORDS = [
  buildBowlRecord({
    servedAt: '2024-05-20T12:00:00+09:00',
    menuName: 'Double pork',
    note: '神豚 🍜',
    score: 5,
    photos: [buildPhoto(), buildPhoto()],
  }),
  buildBowlRecord({ servedAt: '2024-05-13T12:00:00+09:00', score: 4, noodleAmount: 'more' }),
  buildBowlRecord({ shopId: 'senrigan', priceYen: 950, finishedSoup: true, variance: 'above' }),
];

/** Returns the SHA-256 digest of the file that a photo on Record Detail displays. */
function hashPhoto(page: Page, name: string) {
  return page
    .getByRole('button', { name })
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const bytes = await (await fetch(image.src)).arrayBuffer();
      return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
    });
}

/** Reads the bowls on Home, the photos of the newest one, and the Stats tab. */
async function readLog(page: Page) {
  const bowlCards = page.getByRole('button', { name: /· (Double pork|Ramen)/ });
  await expect(bowlCards).toHaveCount(RECORDS.length);
  const bowls = (await bowlCards.allInnerTexts()).sort();

  await pressButton(page, /· Double pork/);
  const photos = [await hashPhoto(page, 'Photo 1 of 2'), await hashPhoto(page, 'Photo 2 of 2')];
  await pressButton(page, 'Back');

  await openTab(page, 'Stats');
  await page
    .getByText(/Yokozuna/)
    .first()
    .waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  return { bowls, photos, statistics: await page.locator('body').ariaSnapshot() };
}

async function saveBackup(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up/);
  await pressButton(page, 'Create backup');
  return readFile((await receiveSharedFile(page, 'Save or send file')).path);
}

async function restoreBackup(page: Page, archive: Uint8Array) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Restore/);
  await pickFiles(page, 'Choose backup file', buildZipPayload(archive));
  await pressButton(page, 'Restore backup');
  await pressButton(page, 'See my bowls');
}

test('a new phone gets the same bowls, photos and statistics', async ({ page, browser }) => {
  // The app starts twice.
  test.slow();
  await openApp(page, { records: RECORDS });
  const expectedLog = await readLog(page);
  const archive = await saveBackup(page);
  const newPhone = await browser.newPage();
  await openFreshInstall(newPhone);
  await pressButton(newPhone, 'Continue');
  await expect(newPhone.getByText('No bowls yet')).toBeVisible();

  await restoreBackup(newPhone, archive);

  expect(await readLog(newPhone)).toEqual(expectedLog);
  await newPhone.close();
});
