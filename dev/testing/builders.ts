import { randomUUID } from 'node:crypto';

import { BOWL_DEFAULTS, type BowlRecord, type PhotoRef } from '../../src/domain/bowlRecord';

/** An unrated bowl without a call, served at the origin shop on Monday 6 May 2024. */
export function buildBowlRecord(overrides: Partial<BowlRecord> = {}): BowlRecord {
  return {
    ...BOWL_DEFAULTS,
    id: randomUUID(),
    shopId: 'jiro-mita',
    servedAt: '2024-05-06T11:40:00+09:00',
    menuName: 'Ramen',
    photos: [],
    publishState: 'local',
    remotePostId: null,
    createdAt: '2024-05-06T03:00:00.000Z',
    updatedAt: '2024-05-06T03:00:00.000Z',
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<PhotoRef> = {}): PhotoRef {
  return {
    localUri: `photos/${randomUUID()}.jpg`,
    remoteKey: null,
    width: 1200,
    height: 900,
    ...overrides,
  };
}
