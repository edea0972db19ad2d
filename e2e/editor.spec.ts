import sharp from 'sharp';

import { buildBowlRecord } from '../dev/testing/builders';
import {
  openApp,
  openFreshInstall,
  pickFiles,
  pressButton,
  pressDialogButton,
  receiveSharedFile,
} from './support/app';
import {
  createPhotoFile,
  fillBowl,
  getOption,
  logBowl,
  saveBowl,
  startBowl,
  UNREADABLE_PHOTO_FILE,
} from './support/editor';
import { expect, test } from './support/test';

test('acceptance 1: a fresh install shows "No bowls yet" without a sign-in', async ({ page }) => {
  await openFreshInstall(page);

  await pressButton(page, 'Continue');

  await expect(page.getByText('No bowls yet')).toBeVisible();
  await expect(page.getByText(/sign.?(in|up)|log.?in|password/i)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('acceptance 4: the signboard of a bowl with four "none" calls reads "No call"', async ({
  page,
}) => {
  await openApp(page);

  await logBowl(page, {
    callGarlic: 'none',
    callVeg: 'none',
    callFat: 'none',
    callSeasoning: 'none',
  });

  await expect(page.getByRole('img', { name: 'Signboard: No call' })).toHaveText(/^No\s*call$/);
});

for (const locale of ['en-US', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a new user logs, reopens, edits, shares and deletes a bowl', async ({ page, t }) => {
      await test.step('log a bowl with two photos', async () => {
        await openFreshInstall(page);
        await pressButton(page, t('onboarding.continue'));
        await logBowl(page, {
          shopId: 'jiro-kannai',
          menuName: '小ぶた',
          callGarlic: 'extraMore',
          photoCount: 2,
        });
      });

      await test.step('find it after a reload', async () => {
        await page.reload();
        await pressButton(page, /小ぶた/);
        const photo = page.getByRole('button', {
          name: t('record.photo', { number: 2, total: 2 }),
        });
        await photo.scrollIntoViewIfNeeded();
        await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 1200);
      });

      await test.step('edit it', async () => {
        await pressButton(page, t('record.edit'));
        await fillBowl(page, { score: 4, note: '豚が分厚い' });
        await saveBowl(page);
        await expect(page.getByText('豚が分厚い')).toBeVisible();
        await expect(
          page.getByRole('img', { name: t('bowl.starCount', { count: 4 }) }),
        ).toBeVisible();
      });

      await test.step('share its signboard', async () => {
        const image = await receiveSharedFile(page, t('record.shareSignboard'));
        expect(await sharp(image.path).metadata()).toMatchObject({ width: 1080, height: 1080 });
      });

      await test.step('delete it', async () => {
        await pressButton(page, t('common.delete'));
        await pressDialogButton(page, t('common.delete'));
        await expect(page.getByText(t('home.emptyTitle'))).toBeVisible();
      });
    });
  });
}

test('the usual order takes two taps', async ({ page }) => {
  await openApp(page, { records: [buildBowlRecord({ callGarlic: 'extraMore', firm: true })] });

  await pressButton(page, 'Log a bowl at Mita Honten');
  await saveBowl(page);

  await expect(
    page.getByRole('img', { name: 'Signboard: Extra more garlic · Firm' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /· Ramen/ })).toHaveCount(2);
});

test('an unsaved bowl survives a reload with its photo', async ({ page }) => {
  await openApp(page);
  await startBowl(page, { callVeg: 'more', note: 'Long queue', photoCount: 1 });
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' }).locator('img');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Shop: Mita Honten' })).toBeVisible();
  await expect(getOption(page, 'Vegetables', 'More')).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Long queue');
  await photo.scrollIntoViewIfNeeded();
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
});

test('Save scrolls up to the first of several errors', async ({ page }) => {
  await openApp(page);
  await startBowl(page, { menuName: '', note: 'x'.repeat(501) });
  await page.getByRole('textbox', { name: 'Note' }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Save bowl');

  await expect(page.getByText('Enter the menu name.')).toBeInViewport();
});

test('Save scrolls down to an error at the end of the form', async ({ page }) => {
  await openApp(page);
  await startBowl(page, { note: 'x'.repeat(501) });
  await page.getByRole('textbox', { name: 'Menu' }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Save bowl');

  await expect(page.getByText('Keep the note to 500 characters or fewer.')).toBeInViewport();
});

test('an unreadable photo is refused and the other one stays', async ({ page }) => {
  await openApp(page);
  await startBowl(page);

  await pickFiles(page, 'Library', [UNREADABLE_PHOTO_FILE, await createPhotoFile(1)]);

  await expect(page.getByText('The file couldn’t be read as a photo.')).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
});
