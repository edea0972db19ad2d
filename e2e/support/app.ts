import type { FileChooser, Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { StoredRecord } from '../../src/domain/bowlRecord';
import { API_URL } from './environment';

interface OpenAppOptions extends Partial<Omit<PreviewOptions, 'records'>> {
  /** Stored before the app starts. Each photo gets a drawn picture. */
  records?: StoredRecord[];
  /** The number of generated bowls to store as well. */
  generatedCount?: number;
}

/** Opens the app as a fresh install, at onboarding. */
export async function openFreshInstall(page: Page) {
  await page.goto(`/?${new URLSearchParams({ api: API_URL })}`);
}

/** Opens the app past onboarding. */
export async function openApp(page: Page, options: OpenAppOptions = {}) {
  const { records = [], generatedCount = 0, ...previewOptions } = options;
  await page.addInitScript((seedRecords) => Object.assign(window, { seedRecords }), records);
  const parameters = { api: API_URL, records: String(generatedCount), ...previewOptions };
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await page.getByRole('heading').first().waitFor();
}

/** Starts a database fault in the running app, or ends it with `null`. */
export async function setDatabaseFault(page: Page, fault: PreviewOptions['database'] | null) {
  const url = new URL(page.url());
  url.searchParams.set('database', fault ?? '');
  await page.evaluate((href) => history.replaceState(null, '', href), url.href);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressDialogButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Presses a button that opens the share sheet, which the preview replaces with a download. */
export async function receiveSharedFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

/** Presses a button that opens a system picker, and picks `files` in it. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}
