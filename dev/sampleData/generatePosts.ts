import { buildPostContent } from '../../src/api/postContent';
import type { Post } from '../../src/api/types';
import { SHOPS } from '../../src/domain/catalog';
import { getJapanDate } from '../../src/domain/dates';
import { generateRecords } from './generateRecords';
import { createRandom } from './random';

const NICKNAMES = ['Mashi', '豚太郎', 'ニンニク番長', 'Kuta', '非乳化派', 'Noodle Ken', '天地返し'];

/** Every third post has no photo. */
const SIGNBOARD_POST_INTERVAL = 3;

/** Generates repeatable posts spread over the current Japan day so far, oldest first. */
export function generatePosts(postCount: number, photoKeys: string[] = []): Post[] {
  const random = createRandom('posts');
  const nowMs = Date.now();
  const intervalMs = (nowMs - Date.parse(`${getJapanDate(nowMs)}T00:00:00+09:00`)) / postCount;

  return generateRecords(postCount, { seed: 'posts' })
    .map((record, index) => {
      const servedAt = new Date(nowMs - (index + 0.5) * intervalMs).toISOString();
      const authorIndex = index % NICKNAMES.length;
      const hasPhoto = (index + 1) % SIGNBOARD_POST_INTERVAL !== 0;
      return {
        ...buildPostContent({ ...record, servedAt, shopId: random.pickItem(SHOPS).id }),
        id: record.id,
        authorId: `sample-author-${authorIndex}`,
        nickname: NICKNAMES[authorIndex] ?? '',
        photoKey: hasPhoto ? (photoKeys[index % photoKeys.length] ?? null) : null,
        createdAt: servedAt,
      };
    })
    .reverse();
}
