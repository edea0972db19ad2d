import { openApp, openFreshInstall, pressButton } from '../support/app';
import { buildLongestRecord, buildTypicalRecord } from './sampleRecords';
import { test } from './test';

test('first launch', async ({ page, t, captureScreen }) => {
  await openFreshInstall(page);
  await page.getByRole('heading').waitFor();
  await captureScreen('onboarding');
  await pressButton(page, t('onboarding.continue'));
  await page.getByText(t('home.emptyTitle')).waitFor();
  await captureScreen('home-empty');
});

test('home with bowls', async ({ page, t, captureScreen }) => {
  await openApp(page, { generatedCount: 127, records: [buildTypicalRecord()] });
  await page.getByText(t('home.usualOrder')).waitFor();
  await captureScreen('home-filled');
  await pressButton(page, t('home.search'));
  await page.getByRole('searchbox').fill('みた');
  await captureScreen('home-search');
  await page.getByRole('searchbox').fill('udon');
  await page.getByText(t('home.noMatchesTitle')).waitFor();
  await captureScreen('home-search-empty');
});

test('home with the longest values', async ({ page, t, captureScreen }) => {
  await openApp(page, { generatedCount: 4000, records: [buildLongestRecord()] });
  await page.getByText(t('home.usualOrder')).waitFor();
  await captureScreen('home-longest');
});

for (const database of ['loading', 'read-error', 'unavailable'] as const) {
  test(`home with database=${database}`, async ({ page, captureScreen }) => {
    await openApp(page, { database });
    await captureScreen(`home-${database}`);
  });
}
