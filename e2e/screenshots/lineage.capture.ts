import { openApp, openTab } from '../support/app';
import { test } from './test';

test('lineage without bowls', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await openTab(page, t('common.tabs.Lineage'));
  await page.getByText(t('lineage.emptyMessage')).waitFor();
  await captureScreen('lineage-empty');
});

test('lineage with bowls', async ({ page, t, captureScreen }) => {
  await openApp(page, { generatedCount: 200 });
  await openTab(page, t('common.tabs.Lineage'));
  await page.getByText(t('lineage.origin')).waitFor();
  await captureScreen('lineage-filled');
  await captureScreen('lineage-filled-full', { height: 3600 });
});
