import { buildBowlRecord } from '../dev/testing/builders';
import { openApp, openTab, pressButton, pressDialogButton } from './support/app';
import { logBowl } from './support/editor';
import { showShopPin } from './support/map';
import { expect, test } from './support/test';

const FIRST_BOWL = { shopId: 'jiro-mita', noodleAmount: 'more', callGarlic: 'extraMore' } as const;

test('acceptance 2: a bowl at a direct shop shows on Home, Map and Lineage', async ({ page }) => {
  await openApp(page);

  await logBowl(page, FIRST_BOWL);
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Mita Honten.*Extra more garlic/ })).toBeVisible();
  await expect(await showShopPin(page, 'jiro-mita')).toHaveAccessibleName(/, visited$/);
  await openTab(page, 'Lineage');
  await expect(page.getByRole('heading', { name: 'Direct 1/46' })).toBeVisible();
});

test('acceptance 3: more noodles on a 300 g base are estimated at 0.5 kg', async ({ page }) => {
  await openApp(page);
  await logBowl(page, FIRST_BOWL);
  await pressButton(page, 'Back');

  await openTab(page, 'Stats');

  await expect(page.getByText('Noodles, estimated').locator('..')).toContainText('0.5 kg');
});

test('acceptance 9: deleting the only bowl unfills its pin and removes its badge', async ({
  page,
}) => {
  await openApp(page, { records: [buildBowlRecord({ shopId: 'jiro-mita' })] });
  await expect(await showShopPin(page, 'jiro-mita')).toHaveAccessibleName(/, visited$/);
  await openTab(page, 'Stats');
  await expect(page.getByRole('img', { name: 'First bowl, earned' })).toBeVisible();

  await openTab(page, 'Home');
  await pressButton(page, /^Mita Honten/);
  await pressButton(page, 'Delete');
  await pressDialogButton(page, 'Delete');

  await expect(await showShopPin(page, 'jiro-mita')).toHaveAccessibleName(/, not visited$/);
  await openTab(page, 'Stats');
  await expect(page.getByRole('img', { name: 'First bowl, not earned' })).toBeVisible();
});
