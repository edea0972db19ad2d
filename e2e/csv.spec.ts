import { readFile } from 'node:fs/promises';

import { JAPANESE_EXCEL_CSV, PARTLY_INVALID_CSV } from '../dev/testing/csvFiles';
import { openApp, openTab, pressButton, receiveSharedFile } from './support/app';
import { openCsvImport, pickCsvFile } from './support/csv';
import { expect, test } from './support/test';

test('acceptance 11: exporting an empty log shares a header-only file', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');

  const file = await receiveSharedFile(page, /^Export CSV/);

  expect(file.name).toMatch(/^ramen-check-log-\d{4}-\d\d-\d\d\.csv$/);
  expect(await readFile(file.path, 'utf8')).toBe(
    '\uFEFFid,shopId,shopName,lineageName,servedAt,menuName,priceYen,noodleAmount,firm,light,' +
      'lessOil,callGarlic,callVeg,callFat,callSeasoning,emulsion,vegDone,pork,variance,' +
      'finishedSoup,score,note,publishState,remotePostId,createdAt,updatedAt\r\n',
  );
});

test('a fan reviews a spreadsheet, chooses a shop and finds the bowls on Home', async ({
  page,
  t,
}) => {
  await openApp(page);
  await openCsvImport(page, t);

  await pickCsvFile(page, t, PARTLY_INVALID_CSV);
  await expect(page.getByLabel('New bowls: 1')).toBeVisible();
  await expect(page.getByText('Queue', { exact: true })).toBeVisible();
  await expect(page.getByText(/day and month could be swapped/)).toBeVisible();

  await pressButton(page, 'Choose shop for 富士丸');
  await page.getByRole('searchbox').fill('kamiya');
  await pressButton(page, /Fujimaru Kamiya/);
  await pressButton(page, 'Import 2 bowls');
  await expect(page.getByRole('heading', { name: '2 bowls imported' })).toBeVisible();

  await pressButton(page, 'See my bowls');
  await expect(page.getByRole('button', { name: /Fujimaru Kamiya.*May 11/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Kameido.*May 3/ })).toBeVisible();
});

test('a file from Japanese Excel keeps its text', async ({ page, t }) => {
  await openApp(page);
  await openCsvImport(page, t);

  await pickCsvFile(page, t, JAPANESE_EXCEL_CSV);

  await expect(page.getByText('ぶたラーメン · ¥1,000 · 並び40分')).toBeVisible();
});

test('importing the log’s own export adds nothing', async ({ page, t }) => {
  await openApp(page, { generatedCount: 600 });
  await openTab(page, 'Settings');
  const file = await receiveSharedFile(page, /^Export CSV/);
  await openCsvImport(page, t);

  await pickCsvFile(page, t, await readFile(file.path));

  await expect(page.getByRole('heading', { name: 'No new bowls' })).toBeVisible();
  await expect(page.getByLabel('Already in your log: 600')).toBeVisible();
});
