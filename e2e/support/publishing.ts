import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressDialogButton } from './app';

/** Completes the dialog that the first publish opens. */
export async function acceptRules(page: Page, t: TFunction, nickname: string) {
  await page.getByRole('textbox', { name: t('publishing.nickname.label') }).fill(nickname);
  await pressDialogButton(page, t('publishing.firstPublish.confirm'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Ignores the screens below the current one, which stay mounted. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
