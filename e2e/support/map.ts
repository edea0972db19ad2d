import type { Page } from '@playwright/test';

import { getShop } from '../../src/domain/catalog';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/defineMessages';
import { FORMATTERS } from '../../src/i18n/formatters';
import { openTab, pressButton } from './app';

/**
 * From any tab, opens Map with the shop centered and selected, and returns its pin. The pin's
 * accessible name ends with ", visited" or ", not visited".
 */
export async function showShopPin(page: Page, shopId: string, language: Language = 'en') {
  const { t } = createI18n(language);
  const shopName = FORMATTERS[language].getShopName(getShop(shopId));

  await openTab(page, t('common.tabs.Map'));
  await page.getByRole('radio', { name: t('map.viewMode.list') }).click();
  await page.getByRole('searchbox', { name: t('shopPicker.search') }).fill(shopName);
  await pressButton(page, t('map.showOnMap', { shopName }));

  const getPin = (name: string) => page.getByRole('button', { name, exact: true });
  const pin = getPin(t('shop.visitedLabel', { shopName })).or(
    getPin(t('shop.notVisitedLabel', { shopName })),
  );
  await pin.waitFor();
  return pin;
}

/** From any tab, opens Shop Detail through the shop's card on the map. */
export async function openShopDetail(page: Page, shopId: string, language: Language = 'en') {
  const name = FORMATTERS[language].getShopName(getShop(shopId));
  await showShopPin(page, shopId, language);
  await page.getByRole('link', { name }).click();
  await page.getByText(getShop(shopId).address).waitFor();
}
