import { JAPANESE_EXCEL_CSV, PARTLY_INVALID_CSV } from '../../dev/testing/csvFiles';
import { openApp, pressButton, setDatabaseFault } from '../support/app';
import { openCsvImport, pickCsvFile } from '../support/csv';
import { test } from './test';

const LONGEST_VALUES_CSV = [
  'Date,Shop,Garlic,Note,Minutes spent in the queue,同行者,Weather',
  `2024-05-03,${'とても長い名前のラーメン店'.repeat(6)},,??40?,40,兄,Rain`,
  `2024-05-04,Meguro,,${'A very long note. '.repeat(40)}`,
  ...Array.from({ length: 12_000 }, () => '2024-05-05,Meguro,少なめ'),
].join('\n');

test.beforeEach(async ({ page, t }) => {
  await openApp(page);
  await openCsvImport(page, t);
});

test('importing a clean file', async ({ page, t, captureScreen }) => {
  const importLabel = t('csv.preview.importBowls', { count: 2 });
  await captureScreen('csv-introduction');
  await pickCsvFile(page, t, 'Name,Phone');
  await page.getByText(t('csv.errors.title')).waitFor();
  await captureScreen('csv-refused');
  await pickCsvFile(page, t, JAPANESE_EXCEL_CSV);
  await page.getByText(importLabel).waitFor();
  await captureScreen('csv-preview');
  await pressButton(page, importLabel);
  await page.getByText(t('settings.transfer.logUpdated')).waitFor();
  await captureScreen('csv-result');
  await pressButton(page, t('settings.transfer.openHome'));
  await openCsvImport(page, t);
  await pickCsvFile(page, t, JAPANESE_EXCEL_CSV);
  await page.getByText(t('csv.preview.nothingNewTitle')).waitFor();
  await captureScreen('csv-nothing-new');
});

test('importing files with problems', async ({ page, t, captureScreen }) => {
  await pickCsvFile(page, t, LONGEST_VALUES_CSV, `${'ラーメンの記録 final '.repeat(8)}.csv`);
  await page.getByText(t('csv.preview.chooseShopsTitle'), { exact: true }).waitFor();
  await captureScreen('csv-longest', { height: 1300 });
  await pickCsvFile(page, t, PARTLY_INVALID_CSV);
  await pressButton(page, t('csv.preview.chooseShopFor', { name: '富士丸' }));
  await page.getByRole('searchbox').fill('富士丸');
  await captureScreen('csv-shop-picker');
  await pressButton(page, /Kajiwara|梶原/);
  await page.getByText(t('csv.preview.importBowls', { count: 2 })).waitFor();
  await captureScreen('csv-problems', { height: 1300 });
  await pressButton(page, t('common.back'));
  await captureScreen('csv-discard');
});

test('importing with database faults', async ({ page, t, captureScreen }) => {
  const importLabel = t('csv.preview.importBowls', { count: 2 });
  await setDatabaseFault(page, 'read-error');
  await pickCsvFile(page, t, JAPANESE_EXCEL_CSV);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen('csv-read-error');
  await setDatabaseFault(page, 'write-error');
  await pressButton(page, t('common.retry'));
  await pressButton(page, importLabel);
  const toast = page.getByText(t('csv.preview.importFailed'));
  await toast.waitFor();
  await captureScreen('csv-write-error');
  await toast.waitFor({ state: 'hidden' });
  await setDatabaseFault(page, 'loading');
  await pressButton(page, importLabel);
  await captureScreen('csv-importing');
});
