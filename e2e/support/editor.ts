import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { drawBowlPicture } from '../../dev/sampleData/drawBowlPicture';
import {
  type BowlContent,
  CALL_FIELDS,
  REQUEST_FIELDS,
  SCALE_FIELDS,
} from '../../src/domain/bowlRecord';
import { getShop, ORIGIN_SHOP_ID } from '../../src/domain/catalog';
import { createI18n, selectLanguage } from '../../src/i18n/createI18n';
import { FORMATTERS } from '../../src/i18n/formatters';
import { pickFiles, pressButton } from './app';

/** An omitted field keeps the editor's value. */
export interface BowlInput extends Partial<Omit<BowlContent, 'servedAt' | 'photos'>> {
  /** The local date and time, `YYYY-MM-DDTHH:mm`. */
  servedAt?: string;
  /** The number of drawn pictures to pick from the library. */
  photoCount?: number;
}

export const UNREADABLE_PHOTO_FILE = {
  name: 'truncated.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

async function loadLocale(page: Page) {
  const language = selectLanguage([await page.evaluate(() => navigator.language.slice(0, 2))]);
  return { t: createI18n(language).t, ...FORMATTERS[language] };
}

export async function createPhotoFile(seed: number) {
  const buffer = await sharp(Buffer.from(drawBowlPicture(seed)))
    .jpeg()
    .toBuffer();
  return { name: `bowl-${seed}.jpg`, mimeType: 'image/jpeg', buffer };
}

export function getOption(page: Page, groupName: string, optionName: string) {
  return page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name: optionName, exact: true });
}

export async function openShopPicker(page: Page) {
  const { t } = await loadLocale(page);
  await pressButton(page, new RegExp(`^${t('bowl.fields.shopId')}: `));
  return page.getByRole('dialog');
}

async function selectShop(page: Page, shopId: string) {
  const { getShopShortName } = await loadLocale(page);
  const shop = getShop(shopId);
  const picker = await openShopPicker(page);
  await picker.getByRole('searchbox').fill(shop.name);
  await picker.getByText(getShopShortName(shop), { exact: true }).click();
  await page.getByRole('searchbox').waitFor({ state: 'hidden' });
}

async function fillOptions(page: Page, bowl: BowlInput) {
  const { t } = await loadLocale(page);
  const selectOption = (field: keyof BowlContent, optionName: string) =>
    getOption(page, t(`bowl.fields.${field}`), optionName).check();

  const { noodleAmount, score, variance } = bowl;
  if (noodleAmount) await selectOption('noodleAmount', t(`bowl.noodleAmount.${noodleAmount}`));
  for (const field of CALL_FIELDS) {
    if (bowl[field]) await selectOption(field, t(`bowl.callLevel.${bowl[field]}`));
  }
  if (score) await selectOption('score', t('bowl.starCount', { count: score }));
  for (const field of SCALE_FIELDS) {
    const rating = bowl[field];
    if (rating) await selectOption(field, `${rating} ${t(`bowl.${field}.${rating}`)}`);
  }
  if (variance) await selectOption('variance', t(`bowl.variance.${variance}`));
}

/** Enters `bowl` into the open editor, in the page's language. */
export async function fillBowl(page: Page, bowl: BowlInput) {
  const { t } = await loadLocale(page);
  if (bowl.shopId) await selectShop(page, bowl.shopId);
  if (bowl.servedAt) {
    const buttonName = new RegExp(`^${t('bowl.fields.servedAt')}: `);
    await pressButton(page, buttonName);
    await page.getByLabel(t('editor.dateAndTime'), { exact: true }).fill(bowl.servedAt);
    await pressButton(page, buttonName);
  }
  for (const field of ['menuName', 'priceYen', 'note'] as const) {
    const input = page.getByRole('textbox', { name: t(`bowl.fields.${field}`), exact: true });
    if (bowl[field] !== undefined) await input.fill(String(bowl[field] ?? ''));
  }
  for (const field of [...REQUEST_FIELDS, 'finishedSoup'] as const) {
    const role = field === 'finishedSoup' ? 'switch' : 'checkbox';
    const control = page.getByRole(role, { name: t(`bowl.fields.${field}`), exact: true });
    if (bowl[field] !== undefined) await control.setChecked(bowl[field]);
  }
  await fillOptions(page, bowl);
  if (bowl.photoCount) {
    const files = Array.from({ length: bowl.photoCount }, (_, index) => createPhotoFile(index));
    await pickFiles(page, t('editor.photoSources.library'), await Promise.all(files));
    // Save has another label until the photos are stored.
    await page.getByRole('button', { name: t('editor.save') }).waitFor();
  }
}

/** Opens an empty editor from Home and enters `bowl`, by default at the origin shop. */
export async function startBowl(page: Page, bowl: BowlInput = {}) {
  const { t } = await loadLocale(page);
  await pressButton(page, t('home.logBowl'));
  await fillBowl(page, { shopId: ORIGIN_SHOP_ID, ...bowl });
}

/** Presses Save and waits for Record Detail. */
export async function saveBowl(page: Page) {
  const { t } = await loadLocale(page);
  await pressButton(page, t('editor.save'));
  await page.getByRole('button', { name: t('record.edit'), exact: true }).waitFor();
}

/** Logs a bowl through the editor. Starts on Home and ends on the new bowl's Record Detail. */
export async function logBowl(page: Page, bowl: BowlInput = {}) {
  await startBowl(page, bowl);
  await saveBowl(page);
}
