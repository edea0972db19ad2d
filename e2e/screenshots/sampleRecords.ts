import { buildBowlRecord, buildPhoto } from '../../dev/testing/builders';
import { getJapanDateTime } from '../../src/domain/dates';

function formatJapanNow() {
  return getJapanDateTime(Date.now()).format('YYYY-MM-DDTHH:mm:ss+09:00');
}

/** A well-filled bowl served just now. */
export function buildTypicalRecord() {
  return buildBowlRecord({
    shopId: 'jiro-kannai',
    servedAt: formatJapanNow(),
    menuName: '小ぶた',
    priceYen: 1050,
    noodleAmount: 'more',
    firm: true,
    callGarlic: 'extraMore',
    callVeg: 'more',
    callFat: 'normal',
    emulsion: 4,
    vegDone: 2,
    pork: 5,
    variance: 'above',
    score: 5,
    photos: [buildPhoto(), buildPhoto()],
  });
}

/** The longest shop name, menu name and note, with the fullest signboard, served just now. */
export function buildLongestRecord() {
  return buildBowlRecord({
    ...buildTypicalRecord(),
    shopId: 'fujimaru-kajiwara',
    menuName: '大ぶたダブル汁なし生卵'.repeat(4).slice(0, 40),
    priceYen: 99_999,
    noodleAmount: 'less',
    light: true,
    lessOil: true,
    callVeg: 'extraMore',
    callFat: 'extraMore',
    callSeasoning: 'extraMore',
    emulsion: 2,
    finishedSoup: true,
    note: '並び40分。豚が分厚い。 The soup was rich. '.repeat(20).slice(0, 500),
    photos: [buildPhoto(), buildPhoto(), buildPhoto(), buildPhoto()],
  });
}
