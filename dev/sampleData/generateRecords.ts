import {
  CALL_LEVELS,
  NOODLE_AMOUNTS,
  type Photo,
  RATINGS,
  type StoredRecord,
} from '../../src/domain/bowlRecord';
import { DIRECT_SHOPS, SHOPS } from '../../src/domain/catalog';
import { DATE_FORMAT, getJapanDateTime } from '../../src/domain/dates';
import { createRandom, type Random } from './random';

const DAYS_BETWEEN_BOWLS = 2.6;
/** A larger log has several bowls a day rather than reaching further back. */
const MAX_SPAN_DAYS = 30 * 365;

const FAVORITE_SHOP_IDS = ['jiro-kannai', 'jiro-kannai', 'jiro-mita', 'jiro-mejirodai', 'senrigan'];
const MENU_NAMES = ['小ラーメン', 'ぶたラーメン', '汁なし', 'Small ramen', 'Small with pork'];
const NOTES = ['', '', '並び40分。豚が分厚くてホロホロ。', 'Short queue. The soup was extra rich.'];

function pickShopId(random: Random): string {
  if (random.nextBoolean(0.7)) return random.pickItem(FAVORITE_SHOP_IDS);
  return random.pickItem(random.nextBoolean(0.5) ? DIRECT_SHOPS : SHOPS).id;
}

function generateRecord(random: Random, id: string, date: string, photos: Photo[]): StoredRecord {
  const servedAt = `${date}T${11 + random.nextInteger(10)}:${10 + random.nextInteger(50)}:00+09:00`;
  const createdAt = new Date(servedAt).toISOString();
  const firstPhotoIndex = random.nextInteger(photos.length);
  return {
    id,
    shopId: pickShopId(random),
    servedAt,
    menuName: random.pickItem(MENU_NAMES),
    priceYen: random.pickItem([null, 800, 900, 950, 1000, 1150]),
    noodleAmount: random.nextBoolean(0.7) ? 'normal' : random.pickItem(NOODLE_AMOUNTS),
    firm: random.nextBoolean(0.3),
    light: random.nextBoolean(0.1),
    lessOil: random.nextBoolean(0.05),
    callGarlic: random.pickItem(CALL_LEVELS),
    callVeg: random.pickItem(['none', 'normal', 'more']),
    callFat: random.pickItem(['none', 'normal', 'more']),
    callSeasoning: random.pickItem(['none', 'none', 'none', 'normal']),
    emulsion: random.pickItem(RATINGS),
    vegDone: random.pickItem(RATINGS),
    pork: random.pickItem([null, ...RATINGS]),
    variance: random.pickItem(['above', 'above', 'normal', 'normal', 'below']),
    finishedSoup: random.nextBoolean(0.15),
    score: random.pickItem([null, 3, 4, 4, 4, 5, 5, 5] as const),
    note: random.pickItem(NOTES),
    photos: photos.slice(firstPhotoIndex, firstPhotoIndex + random.pickItem([0, 1, 1, 2, 2])),
    createdAt,
    updatedAt: createdAt,
  };
}

/** Generates a repeatable log that ends yesterday, newest first. Records share the given photos. */
export function generateRecords(
  recordCount: number,
  { seed = 'soup', photos = [] }: { seed?: string; photos?: Photo[] } = {},
): StoredRecord[] {
  const random = createRandom(seed);
  const today = getJapanDateTime(Date.now());
  const intervalDays = Math.min(DAYS_BETWEEN_BOWLS, MAX_SPAN_DAYS / recordCount);
  return Array.from({ length: recordCount }, (_, index) => {
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    const date = today.subtract(1 + Math.floor(index * intervalDays), 'day').format(DATE_FORMAT);
    return generateRecord(random, id, date, photos);
  });
}
