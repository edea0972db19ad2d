export const NOODLE_AMOUNTS = ['less', 'normal', 'more', 'extra'] as const;
export const CALL_LEVELS = ['none', 'normal', 'more', 'extraMore'] as const;
export const VARIANCES = ['above', 'normal', 'below'] as const;
export const RATINGS = [1, 2, 3, 4, 5] as const;

/** In the order spoken at the counter. */
export const CALL_FIELDS = ['callGarlic', 'callVeg', 'callFat', 'callSeasoning'] as const;
export const REQUEST_FIELDS = ['firm', 'light', 'lessOil'] as const;
export const SCALE_FIELDS = ['emulsion', 'vegDone', 'pork'] as const;

export const MAX_MENU_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PRICE_YEN = 99_999;
export const MAX_PHOTO_COUNT = 4;
export const MAX_FUTURE_MINUTES = 10;

export type NoodleAmount = (typeof NOODLE_AMOUNTS)[number];
export type CallLevel = (typeof CALL_LEVELS)[number];
export type Variance = (typeof VARIANCES)[number];
export type Rating = (typeof RATINGS)[number];
export type CallField = (typeof CALL_FIELDS)[number];
export type RequestField = (typeof REQUEST_FIELDS)[number];
export type ScaleField = (typeof SCALE_FIELDS)[number];
export type PublishState = 'local' | 'pending' | 'published' | 'failed';

export interface Photo {
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  localUri: string;
  width: number;
  height: number;
}

export interface PhotoRef extends Photo {
  remoteKey: string | null;
}

/** What the fan says at the counter, and what the signboard shows. */
export interface Order extends Record<CallField, CallLevel>, Record<RequestField, boolean> {
  noodleAmount: NoodleAmount;
}

/** The fields that the user edits. A rating is `null` until the user sets it. */
export interface BowlContent extends Order, Record<ScaleField, Rating | null> {
  shopId: string;
  /** ISO 8601 with the UTC offset that the bowl was logged in. */
  servedAt: string;
  menuName: string;
  priceYen: number | null;
  variance: Variance;
  finishedSoup: boolean;
  score: Rating | null;
  note: string;
  photos: Photo[];
}

/** A record as it is written, imported and backed up: without anything about its post. */
export interface StoredRecord extends BowlContent {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface BowlRecord extends StoredRecord {
  photos: PhotoRef[];
  publishState: PublishState;
  remotePostId: string | null;
}

/** The initial values of a new bowl, apart from those that depend on time, language and shop. */
export const BOWL_DEFAULTS: Omit<BowlContent, 'shopId' | 'servedAt' | 'menuName'> = {
  priceYen: null,
  noodleAmount: 'normal',
  firm: false,
  light: false,
  lessOil: false,
  callGarlic: 'none',
  callVeg: 'none',
  callFat: 'none',
  callSeasoning: 'none',
  emulsion: null,
  vegDone: null,
  pork: null,
  variance: 'normal',
  finishedSoup: false,
  score: null,
  note: '',
  photos: [],
};
