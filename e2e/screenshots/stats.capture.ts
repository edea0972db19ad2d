import { openApp, openTab, pressButton } from '../support/app';
import { buildLongestRecord, buildTypicalRecord } from './sampleRecords';
import { test } from './test';

const FULL_HEIGHT = { height: 2300 };

test('stats without bowls', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await openTab(page, t('common.tabs.Stats'));
  await page.getByText(t('stats.months.title')).waitFor();
  await captureScreen('stats-empty');
  await captureScreen('stats-empty-full', FULL_HEIGHT);
});

test('stats with bowls', async ({ page, t, captureScreen }) => {
  await openApp(page, {
    generatedCount: 126,
    records: [buildTypicalRecord(), buildTypicalRecord()],
  });
  await openTab(page, t('common.tabs.Stats'));
  await page.getByText(t('stats.months.title')).waitFor();
  await captureScreen('stats-filled');
  await captureScreen('stats-filled-full', FULL_HEIGHT);
  await pressButton(page, new RegExp(t('stats.variance.selectorLabel', { shopName: '' })));
  await page.getByRole('radio').first().waitFor();
  await captureScreen('stats-shop-selector');
  await page.getByRole('radio').nth(1).click();
  const bowls = t('common.bowlCount', { count: 2 });
  await page
    .getByRole('button', { name: t('stats.periodLabel', { period: '', bowls }) })
    .last()
    .click();
  await page.getByRole('button', { name: t('common.back') }).waitFor();
  await captureScreen('day-records');
});

test('stats with the longest values', async ({ page, t, captureScreen }) => {
  await openApp(page, {
    generatedCount: 1500,
    records: Array.from({ length: 12 }, () => ({ ...buildLongestRecord(), photos: [] })),
  });
  await openTab(page, t('common.tabs.Stats'));
  await page.getByText(t('stats.months.title')).waitFor();
  await captureScreen('stats-longest', FULL_HEIGHT);
});

for (const database of ['loading', 'read-error'] as const) {
  test(`stats and lineage with database=${database}`, async ({ page, t, captureScreen }) => {
    await openApp(page, { database });
    await openTab(page, t('common.tabs.Stats'));
    await captureScreen(`stats-${database}`);
    await openTab(page, t('common.tabs.Lineage'));
    await captureScreen(`lineage-${database}`);
  });
}
