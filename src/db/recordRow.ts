import type {
  BowlRecord,
  CallLevel,
  NoodleAmount,
  Photo,
  Rating,
  StoredRecord,
  Variance,
} from '../domain/bowlRecord';
import { getPublishState, getRemoteKey } from '../domain/publishing';
import { normalizeSearchText } from '../domain/text';
import type { QueuedPost } from './postRepository';

export type RecordRow = {
  id: string;
  shop_id: string;
  served_at: string;
  served_at_ms: number;
  menu_name: string;
  price_yen: number | null;
  noodle_amount: NoodleAmount;
  firm: number;
  light: number;
  less_oil: number;
  call_garlic: CallLevel;
  call_veg: CallLevel;
  call_fat: CallLevel;
  call_seasoning: CallLevel;
  emulsion: Rating | null;
  veg_done: Rating | null;
  pork: Rating | null;
  variance: Variance;
  finished_soup: number;
  score: Rating | null;
  note: string;
  search_text: string;
  created_at: string;
  updated_at: string;
};

export function serializeRecord(record: StoredRecord): RecordRow {
  return {
    id: record.id,
    shop_id: record.shopId,
    served_at: record.servedAt,
    served_at_ms: Date.parse(record.servedAt),
    menu_name: record.menuName,
    price_yen: record.priceYen,
    noodle_amount: record.noodleAmount,
    firm: Number(record.firm),
    light: Number(record.light),
    less_oil: Number(record.lessOil),
    call_garlic: record.callGarlic,
    call_veg: record.callVeg,
    call_fat: record.callFat,
    call_seasoning: record.callSeasoning,
    emulsion: record.emulsion,
    veg_done: record.vegDone,
    pork: record.pork,
    variance: record.variance,
    finished_soup: Number(record.finishedSoup),
    score: record.score,
    note: record.note,
    search_text: [record.menuName, record.note].map(normalizeSearchText).join('\n'),
    created_at: record.createdAt,
    updated_at: record.updatedAt,
  };
}

export function deserializeRecord(
  row: RecordRow,
  photos: Photo[],
  post: QueuedPost | undefined,
): BowlRecord {
  return {
    id: row.id,
    shopId: row.shop_id,
    servedAt: row.served_at,
    menuName: row.menu_name,
    priceYen: row.price_yen,
    noodleAmount: row.noodle_amount,
    firm: row.firm === 1,
    light: row.light === 1,
    lessOil: row.less_oil === 1,
    callGarlic: row.call_garlic,
    callVeg: row.call_veg,
    callFat: row.call_fat,
    callSeasoning: row.call_seasoning,
    emulsion: row.emulsion,
    vegDone: row.veg_done,
    pork: row.pork,
    variance: row.variance,
    finishedSoup: row.finished_soup === 1,
    score: row.score,
    note: row.note,
    photos: photos.map((photo) => ({ ...photo, remoteKey: getRemoteKey(post, photo) })),
    publishState: getPublishState(post),
    remotePostId: post?.id ?? null,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}
