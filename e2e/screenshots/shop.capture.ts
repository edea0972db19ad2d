import { buildBowlRecord } from '../../dev/testing/builders';
import { openApp, pressButton, setDatabaseFault } from '../support/app';
import { openShopDetail } from '../support/map';
import { buildTypicalRecord } from './sampleRecords';
import { test } from './test';

const LONGEST_NAME_SHOP_ID = 'chikyu-kibo-de-kangaero-fushimi';

test('shop detail', async ({ page, t, language, captureScreen }) => {
  const records = [buildTypicalRecord(), buildBowlRecord({ shopId: LONGEST_NAME_SHOP_ID })];
  await openApp(page, { generatedCount: 127, records });
  await openShopDetail(page, 'jiro-kannai', language);
  await captureScreen('shop-detail');
  await captureScreen('shop-detail-full', { height: 1400 });
  await pressButton(page, t('common.back'));
  await openShopDetail(page, LONGEST_NAME_SHOP_ID, language);
  await captureScreen('shop-detail-longest');
});

test('shop detail without records', async ({ page, t, language, captureScreen }) => {
  await openApp(page, { records: [buildBowlRecord(), buildTypicalRecord()] });
  await openShopDetail(page, 'senrigan', language);
  await captureScreen('shop-detail-empty');
  await pressButton(page, t('common.back'));
  await setDatabaseFault(page, 'read-error');
  await openShopDetail(page, 'jiro-mita', language);
  await captureScreen('shop-detail-read-error', { height: 1400 });
  await pressButton(page, t('common.back'));
  await setDatabaseFault(page, 'loading');
  await openShopDetail(page, 'jiro-kannai', language);
  await captureScreen('shop-detail-loading');
});
