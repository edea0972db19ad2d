import { buildBowlRecord } from '../dev/testing/builders';
import { openApp, pressButton } from './support/app';
import { openShopDetail } from './support/map';
import { expect, test } from './support/test';

test('acceptance 7: the Monday row shows one bowl above par and one below', async ({ page }) => {
  await openApp(page, {
    records: [
      buildBowlRecord({ servedAt: '2024-05-06T12:00:00+09:00', variance: 'above' }),
      buildBowlRecord({ servedAt: '2024-05-13T12:00:00+09:00', variance: 'below' }),
    ],
  });

  await openShopDetail(page, 'jiro-mita');

  await expect(page.getByRole('columnheader')).toHaveText([
    'Day',
    'Above par',
    'Normal',
    'Below par',
  ]);
  await expect(page.getByRole('row', { name: 'Mon' }).getByRole('cell')).toHaveText([
    '1',
    '0',
    '1',
  ]);
});

test('the opening-status notice is visible without scrolling past the bowls', async ({ page }) => {
  await openApp(page, { records: Array.from({ length: 100 }, () => buildBowlRecord()) });

  await openShopDetail(page, 'jiro-mita');

  await expect(
    page.getByText("Check the shop's own announcements for opening status"),
  ).toBeInViewport();
});

test('a bowl saved through "Log here" appears on Shop Detail', async ({ page }) => {
  await openApp(page);
  await openShopDetail(page, 'senrigan');

  await pressButton(page, 'Log here');
  await pressButton(page, 'Save bowl');
  await page.getByRole('button', { name: 'Share signboard' }).waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Ramen Today/ })).toBeVisible();
  await expect(page.getByRole('row', { name: '1 normal' })).toBeVisible();
});
