import { SHOPS } from './catalog';
import { type RecordGroup, summarizeLog } from './logSummary';
import { formatMeanScore, rankShops } from './ranking';

function buildGroup(shopId: string, scores: (number | null)[], lastServedAtMs = 0): RecordGroup {
  const setScores = scores.filter((score) => score !== null);
  return {
    shopId,
    noodleAmount: 'normal',
    recordCount: scores.length,
    scoreCount: setScores.length,
    scoreSum: setScores.reduce((sum, score) => sum + score, 0),
    priceSumYen: 0,
    lastServedAtMs,
  };
}

function listRankedShopIds(groups: RecordGroup[]) {
  return rankShops(summarizeLog(groups)).map(({ shop }) => shop.id);
}

it('orders shops by mean score before visit count', () => {
  const groups = [buildGroup('jiro-mita', [4, 4, 4]), buildGroup('senrigan', [5, 5])];

  expect(listRankedShopIds(groups)).toEqual(['senrigan', 'jiro-mita']);
});

it('compares unrounded means that both display as 4.3', () => {
  const groups = [buildGroup('jiro-mita', [5, 4, 4, 4]), buildGroup('senrigan', [5, 4, 4])];

  expect(listRankedShopIds(groups)).toEqual(['senrigan', 'jiro-mita']);
});

it('breaks a tie in mean score by visit count before latest visit', () => {
  const groups = [buildGroup('jiro-mita', [4, 4], 2000), buildGroup('senrigan', [4, 4, 4], 1000)];

  expect(listRankedShopIds(groups)).toEqual(['senrigan', 'jiro-mita']);
});

it('breaks a tie in mean score and visit count by latest visit', () => {
  const groups = [buildGroup('jiro-mita', [4, 4], 1000), buildGroup('senrigan', [4, 4], 2000)];

  expect(listRankedShopIds(groups)).toEqual(['senrigan', 'jiro-mita']);
});

it('excludes a shop with one record', () => {
  expect(listRankedShopIds([buildGroup('jiro-mita', [5])])).toEqual([]);
});

it('excludes a shop without a score', () => {
  expect(listRankedShopIds([buildGroup('jiro-mita', [null, null])])).toEqual([]);
});

it('counts an unscored record as a visit but not toward the mean', () => {
  const ranking = rankShops(summarizeLog([buildGroup('jiro-mita', [4, null])]));

  expect(ranking).toMatchObject([{ meanScore: 4, visitCount: 2 }]);
});

it('assigns the four top titles, then numbers the maegashira from 1', () => {
  const groups = SHOPS.slice(0, 6).map((shop) => buildGroup(shop.id, [3, 3]));

  const ranks = rankShops(summarizeLog(groups)).map(({ rank }) => rank);

  expect(ranks).toEqual([
    { title: 'yokozuna' },
    { title: 'ozeki' },
    { title: 'sekiwake' },
    { title: 'komusubi' },
    { title: 'maegashira', number: 1 },
    { title: 'maegashira', number: 2 },
  ]);
});

it.each([
  [5, '5.0'],
  [13 / 3, '4.3'],
  [17 / 4, '4.3'],
  [87 / 20, '4.4'],
])('formats the mean score %d as %s', (meanScore, expected) => {
  expect(formatMeanScore(meanScore)).toBe(expected);
});
