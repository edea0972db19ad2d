import { openApp, pressButton } from '../support/app';
import { openShopPicker } from '../support/editor';
import { test } from './test';

test('shop picker', async ({ page, context, t, captureScreen }) => {
  await openApp(page, { generatedCount: 60 });
  await pressButton(page, t('home.logBowl'));
  const picker = await openShopPicker(page);
  await picker.getByText(t('shopPicker.sections.recent')).waitFor();
  await captureScreen('shop-picker');
  await picker.getByRole('searchbox').fill('京都');
  await captureScreen('shop-picker-search');
  await picker.getByRole('searchbox').fill('spaghetti');
  await captureScreen('shop-picker-no-matches');
  await pressButton(page, t('common.clearSearch'));

  await context.grantPermissions([]);
  await picker.getByRole('checkbox').click();
  await picker.getByText(t('common.locationDenied')).waitFor();
  await captureScreen('shop-picker-location-denied');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.6896, longitude: 139.7006 });
  await picker.getByRole('checkbox').click();
  await picker.getByText(t('shopPicker.sections.nearest')).waitFor();
  await captureScreen('shop-picker-near-me');
});
