import { randomUUID } from 'node:crypto';

import type { Browser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';

import { openApp, openTab, pickFiles, pressButton, pressDialogButton } from './support/app';
import { createPhotoFile, saveBowl, startBowl } from './support/editor';
import { acceptRules, getVisibleText } from './support/publishing';
import { expect, test } from './support/test';

/** The tests share one server, so each finds its post by a unique nickname. */
function generateNickname() {
  return `fan-${randomUUID().slice(0, 8)}`;
}

function getPost(page: Page, nickname: string) {
  return page.getByRole('article').filter({ hasText: nickname });
}

async function saveWithPublishOn(page: Page, t: TFunction, nickname: string) {
  await page.getByRole('switch', { name: 'Publish to timeline' }).click();
  await acceptRules(page, t, nickname);
  await saveBowl(page);
}

/** Each page of `browser.newPage` has its own context, and so its own storage and identity. */
async function openTimelineOnNewDevice(browser: Browser) {
  const page = await browser.newPage();
  await openApp(page);
  await openTab(page, 'Timeline');
  return page;
}

async function reportFromNewDevice(browser: Browser, nickname: string) {
  const page = await openTimelineOnNewDevice(browser);
  await pressButton(page, `Report ${nickname}’s post`);
  await pressDialogButton(page, 'Report post');
  await page.getByText('Post reported. Thank you.').waitFor();
  await page.close();
}

test('acceptance 5: a published bowl tops the timeline without its note', async ({ page, t }) => {
  const nickname = generateNickname();
  await openApp(page);
  await startBowl(page, { note: 'A private note' });

  await saveWithPublishOn(page, t, nickname);
  await pressButton(page, 'Back');
  await openTab(page, 'Timeline');

  const firstPost = page.getByRole('article').first();
  await expect(firstPost).toContainText(nickname);
  await expect(firstPost).not.toContainText('A private note');
});

test('acceptance 6: a bowl saved offline is published on reconnect', async ({
  page,
  context,
  t,
}) => {
  await openApp(page);
  await context.setOffline(true);
  await startBowl(page);
  await saveWithPublishOn(page, t, generateNickname());
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await context.setOffline(false);

  await expect(getVisibleText(page, 'Published')).toBeVisible();
});

test('acceptance 12: three reports hide a post from other devices', async ({
  page,
  browser,
  t,
}) => {
  test.slow();
  const nickname = generateNickname();
  await openApp(page);
  await startBowl(page);
  await saveWithPublishOn(page, t, nickname);
  await getVisibleText(page, 'Published').waitFor();
  const viewerPage = await openTimelineOnNewDevice(browser);
  await expect(getPost(viewerPage, nickname)).toBeVisible();

  for (let index = 0; index < 3; index++) await reportFromNewDevice(browser, nickname);
  await pressButton(viewerPage, 'Refresh');

  await expect(getPost(viewerPage, nickname)).toBeHidden();
  await viewerPage.close();
});

test('a large photo reaches the timeline at 1280 px', async ({ page, request, t }) => {
  const nickname = generateNickname();
  const file = await createPhotoFile(0);
  const buffer = await sharp(file.buffer).resize(4000, 3000).toBuffer();
  await openApp(page);
  await startBowl(page);
  await pickFiles(page, t('editor.photoSources.library'), { ...file, buffer });

  await saveWithPublishOn(page, t, nickname);
  await pressButton(page, 'Back');
  await openTab(page, 'Timeline');

  const photo = getPost(page, nickname).getByAltText(`Photo of ${nickname}’s bowl`);
  const response = await request.get((await photo.getAttribute('src'))!);
  expect(await sharp(await response.body()).metadata()).toMatchObject({ width: 1280, height: 960 });
});
