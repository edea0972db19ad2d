import { buildBowlRecord } from '../dev/testing/builders';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/test';

test('acceptance 8: the shop scored 5 is yokozuna, above those scored 4 and 3', async ({
  page,
}) => {
  const scoredShops = [
    { shopId: 'jiro-kannai', score: 3 },
    { shopId: 'senrigan', score: 5 },
    { shopId: 'jiro-mita', score: 4 },
  ] as const;
  const records = [...scoredShops, ...scoredShops].map((overrides) => buildBowlRecord(overrides));
  await openApp(page, { records });

  await openTab(page, 'Stats');

  await expect(page.getByRole('button', { name: 'average score' })).toHaveText([
    /Senrigan.*Yokozuna.*5\.0/,
    /Mita Honten.*Ozeki.*4\.0/,
    /Yokohama Kannai.*Sekiwake.*3\.0/,
  ]);
});

test.describe('on a phone set to Los Angeles time', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a bowl logged on Monday in Japan stays on Monday', async ({ page }) => {
    const record = buildBowlRecord({ servedAt: '2024-05-06T08:00:00+09:00', variance: 'above' });
    await openApp(page, { records: [record] });

    await openTab(page, 'Stats');

    await expect(page.getByLabel('Mon: 1 above par')).toBeVisible();
  });
});
