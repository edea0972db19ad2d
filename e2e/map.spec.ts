import type { Locator } from '@playwright/test';

import { buildBowlRecord } from '../dev/testing/builders';
import { openApp, openTab, pressButton, pressDialogButton } from './support/app';
import { showShopPin } from './support/map';
import { expect, test } from './support/test';

const MITA_LINE_COLOR = 'rgb(255, 154, 107)';
const BACKGROUND_COLOR = 'rgb(17, 19, 24)';

function getPinDisc(pin: Locator) {
  return pin.locator('> div > div');
}

test('acceptance 10: with location denied, Map shows the pins of Tokyo', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openApp(page);

  await openTab(page, 'Map');
  await pressButton(page, 'Show my location');
  await expect(page.getByRole('dialog')).toContainText('Location is off for this app');
  await pressDialogButton(page, 'Cancel');

  // These shops lie south, west, north and east of the center of Tokyo.
  for (const shopName of ['Mita Honten', 'Ogikubo', 'Fujimaru Kamiya Honten', 'Kameido']) {
    await expect(page.getByRole('button', { name: `${shopName}, not visited` })).toBeInViewport();
  }
  await expect(page.getByTestId('user-dot')).toHaveCount(0);
});

test('locating moves the map to the user', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 26.2, longitude: 127.68 });
  await openApp(page);
  await openTab(page, 'Map');

  await pressButton(page, 'Show my location');

  await expect(page.getByTestId('user-dot')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Ramen Jiro Okinawa' })).toBeInViewport();
});

test('a visited pin is filled with its lineage colour', async ({ page }) => {
  await openApp(page, { records: [buildBowlRecord()] });

  const pin = await showShopPin(page, 'jiro-mita');

  await expect(getPinDisc(pin)).toHaveCSS('background-color', MITA_LINE_COLOR);
});

test('an unvisited pin is outlined in its lineage colour', async ({ page }) => {
  await openApp(page);

  const pin = await showShopPin(page, 'jiro-mita');

  await expect(getPinDisc(pin)).toHaveCSS('background-color', BACKGROUND_COLOR);
  await expect(getPinDisc(pin)).toHaveCSS('border-color', MITA_LINE_COLOR);
});

test('each Ichijoji shop can be selected after pressing their cluster', async ({ page }) => {
  await openApp(page);
  await showShopPin(page, 'jiro-kyoto');
  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 5 });

  await pressButton(page, '3 shops, 0 visited. Zoom in');

  for (const name of [
    'Ramen Jiro Kyoto',
    'Ramen-so Yume wo Katare',
    'Ramen Ikedaya Kyoto Ichijoji',
  ]) {
    await pressButton(page, `${name}, not visited`);
    await expect(page.getByRole('link', { name })).toBeVisible();
  }
});

test('dragging the map reveals other pins', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Map');
  await page.getByRole('button', { name: 'Ramen Jiro Mita Honten' }).waitFor();

  await page.mouse.move(20, 750);
  await page.mouse.down();
  await page.mouse.move(300, 750, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Ramen Jiro Sengawa' })).toBeInViewport();
});
