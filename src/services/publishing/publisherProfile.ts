import { queueNicknameUpdates } from '../../db/postRepository';
import { getJapanDate } from '../../domain/dates';
import { nicknameSchema } from '../../domain/nickname';
import type { AppDependencies } from '../../platform/dependencies';
import type { ServiceContext } from '../serviceContext';
import { runQueueTransaction } from './publishQueue';

const NICKNAME_KEY = 'nickname';
const RULES_ACCEPTED_KEY = 'timelineRulesAccepted';
const DEFAULT_NICKNAME = 'anonymous';

export interface PublisherProfile {
  nickname: string | null;
  hasAcceptedRules: boolean;
}

export async function loadPublisherProfile({
  keyValueStorage,
}: ServiceContext): Promise<PublisherProfile> {
  return {
    nickname: await keyValueStorage.getItem(NICKNAME_KEY),
    hasAcceptedRules: (await keyValueStorage.getItem(RULES_ACCEPTED_KEY)) === 'true',
  };
}

/** Returns the nickname for a request. A user who only reports posts has never chosen one. */
export async function loadPublicNickname({ keyValueStorage }: AppDependencies): Promise<string> {
  return (await keyValueStorage.getItem(NICKNAME_KEY)) ?? DEFAULT_NICKNAME;
}

/** Stores `nickname` and applies it to today's posts. */
export async function saveNickname(context: ServiceContext, nickname: string): Promise<void> {
  await context.keyValueStorage.setItem(NICKNAME_KEY, nicknameSchema.parse(nickname));
  await runQueueTransaction(context, (transaction) =>
    queueNicknameUpdates(transaction, getJapanDate(Date.now())),
  );
}

export async function acceptTimelineRules(
  context: ServiceContext,
  nickname: string,
): Promise<void> {
  await saveNickname(context, nickname);
  await context.keyValueStorage.setItem(RULES_ACCEPTED_KEY, 'true');
}
