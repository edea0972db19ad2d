import type { PostRow } from '../db/schema.js';
import { getJapanDay } from '../time.js';
import type { Post, PostInput } from './schemas.js';

type ContentColumns = Omit<
  PostRow,
  'id' | 'authorId' | 'photoKey' | 'hidden' | 'reportCount' | 'createdAt'
>;

export function toContentColumns(input: PostInput): ContentColumns {
  return {
    nickname: input.nickname,
    shopId: input.shopId,
    servedAt: input.servedAt,
    timelineDay: getJapanDay(new Date(input.servedAt)),
    callGarlic: input.call.garlic,
    callVeg: input.call.veg,
    callFat: input.call.fat,
    callSeasoning: input.call.seasoning,
    noodleAmount: input.noodleAmount,
  };
}

export function toPost(row: PostRow): Post {
  return {
    id: row.id,
    authorId: row.authorId,
    nickname: row.nickname,
    shopId: row.shopId,
    servedAt: row.servedAt,
    call: {
      garlic: row.callGarlic,
      veg: row.callVeg,
      fat: row.callFat,
      seasoning: row.callSeasoning,
    },
    noodleAmount: row.noodleAmount,
    photoKey: row.photoKey,
    createdAt: row.createdAt.toISOString(),
  };
}
