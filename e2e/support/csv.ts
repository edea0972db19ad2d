import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { openTab, pickFiles, pressButton } from './app';

export async function openCsvImport(page: Page, t: TFunction) {
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, new RegExp(`^${t('csv.importTitle')}`));
}

export async function pickCsvFile(
  page: Page,
  t: TFunction,
  content: string | Uint8Array,
  name = 'ramen-2024.csv',
) {
  const buttonName = new RegExp(`${t('csv.chooseFile')}|${t('settings.transfer.chooseOtherFile')}`);
  await pickFiles(page, buttonName, { name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
