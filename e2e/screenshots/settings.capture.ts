import { openApp, openTab, pressButton } from '../support/app';
import { test } from './test';

test('settings, privacy and credits', async ({ page, t, captureScreen }) => {
  await openApp(page, { generatedCount: 128 });
  await openTab(page, t('common.tabs.Settings'));
  await captureScreen('settings');
  await captureScreen('settings-full', { height: 1500 });
  await pressButton(page, new RegExp(`^${t('about.privacy.title')}`));
  await captureScreen('privacy', { height: 1500 });
  await pressButton(page, t('common.back'));
  await pressButton(page, new RegExp(`^${t('about.credits.title')}`));
  await captureScreen('credits', { height: 1500 });
});
