import { openApp, openTab, pressButton } from '../support/app';
import { showShopPin } from '../support/map';
import { buildTypicalRecord } from './sampleRecords';
import { test } from './test';

test('map with visited shops', async ({ page, t, language, captureScreen }) => {
  await openApp(page, { generatedCount: 127, records: [buildTypicalRecord()] });
  await openTab(page, t('common.tabs.Map'));
  await captureScreen('map-tokyo');
  await pressButton(page, /(Jiro Mita Honten,|二郎 三田本店、)/);
  await captureScreen('map-selected');
  await pressButton(page, t('map.legend.title'));
  await page.getByRole('dialog').waitFor();
  await captureScreen('map-legend');
  await pressButton(page, t('common.close'));
  await page.getByRole('checkbox', { name: t('bowl.shopKind.inspired') }).click();
  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 2 });
  await captureScreen('map-filtered');
  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 4 });
  await captureScreen('map-japan');
  await page.getByRole('radio', { name: t('map.viewMode.list') }).click();
  await captureScreen('map-list');
  await showShopPin(page, 'chikyu-kibo-de-kangaero-fushimi', language);
  await captureScreen('map-longest');
});

test('map without matches or location', async ({ page, context, t, captureScreen }) => {
  await context.grantPermissions([]);
  await openApp(page);
  await openTab(page, t('common.tabs.Map'));
  await pressButton(page, t('map.locate'));
  await page.getByRole('dialog').waitFor();
  await captureScreen('map-location-denied');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('checkbox', { name: t('map.visited'), exact: true }).click();
  await captureScreen('map-empty');
  await page.getByRole('radio', { name: t('map.viewMode.list') }).click();
  await captureScreen('map-list-empty');
});

test('map with location', async ({ page, context, t, captureScreen }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.658, longitude: 139.716 });
  await openApp(page, { generatedCount: 20 });
  await openTab(page, t('common.tabs.Map'));
  await pressButton(page, t('map.locate'));
  await page.getByTestId('user-dot').waitFor();
  await captureScreen('map-located');
});

test('map without a Google Maps key', async ({ page, t, captureScreen }) => {
  await openApp(page, { generatedCount: 20, map: 'none' });
  await openTab(page, t('common.tabs.Map'));
  await captureScreen('map-no-key');
});

for (const database of ['loading', 'read-error'] as const) {
  test(`map with database=${database}`, async ({ page, t, captureScreen }) => {
    await openApp(page, { database });
    await openTab(page, t('common.tabs.Map'));
    await captureScreen(`map-${database}`);
  });
}
