import type { BowlRecord } from '../../src/domain/bowlRecord';
import { saveNickname } from '../../src/services/publishing/publisherProfile';
import {
  deleteAllPosts,
  publishRecord,
  retryPost,
  unpublishRecord,
} from '../../src/services/publishing/publishQueue';
import { syncPosts } from '../../src/services/publishing/syncPosts';
import { deleteRecord } from '../../src/services/records/deleteRecord';
import type { FakeContext } from '../fakes/createFakeDependencies';
import { loseRequest, loseResponse, revokeAuthTokens } from './networkFaults';
import { restartApp, saveBowl } from './publishing';

export type Action =
  | { type: 'save'; record: BowlRecord; shouldPublish: boolean }
  | { type: 'publish' | 'unpublish' | 'retry' | 'delete'; recordId: string }
  | { type: 'rename'; nickname: string }
  | { type: 'setNetworkMode'; mode: 'online' | 'offline' | 'dailyLimit' }
  | { type: 'deliverDelayedRequest'; index: number }
  | { type: 'deleteAll' | 'revokeToken' };

export const REQUEST_OUTCOMES = [
  'success',
  'requestLost',
  'requestDelayed',
  'responseLost',
  'killedBeforeDelivery',
  'killedAfterDelivery',
] as const;

export interface RequestScript {
  /** Performed while the request is in flight. */
  actions: Action[];
  outcome: (typeof REQUEST_OUTCOMES)[number];
}

/** Applies actions to a fake phone and to a model of what its user expects to be public. */
export class PublishingSimulation {
  readonly records = new Map<string, BowlRecord>();
  readonly publishedIds = new Set<string>();
  /** Each function delivers a request that the app has stopped waiting for. Oldest first. */
  readonly delayedDeliveries: (() => unknown)[] = [];
  nickname = 'Mashi';

  constructor(public context: FakeContext) {}

  async performAction(action: Action) {
    const { context, records, publishedIds } = this;
    switch (action.type) {
      case 'save':
        records.set(action.record.id, action.record);
        if (action.shouldPublish) publishedIds.add(action.record.id);
        else publishedIds.delete(action.record.id);
        return saveBowl(context, action.record, action);
      case 'publish':
        if (!records.has(action.recordId)) return;
        publishedIds.add(action.recordId);
        return publishRecord(context, action.recordId);
      case 'unpublish':
        publishedIds.delete(action.recordId);
        return unpublishRecord(context, action.recordId);
      case 'retry':
        return retryPost(context, action.recordId);
      case 'delete':
        records.delete(action.recordId);
        publishedIds.delete(action.recordId);
        return deleteRecord(context, action.recordId);
      case 'deleteAll':
        publishedIds.clear();
        return deleteAllPosts(context);
      case 'rename':
        this.nickname = action.nickname;
        return saveNickname(context, action.nickname);
      case 'setNetworkMode':
        return context.network.setMode(action.mode);
      case 'deliverDelayedRequest':
        return this.delayedDeliveries.splice(action.index, 1).forEach((deliver) => deliver());
      case 'revokeToken':
        return revokeAuthTokens(context);
    }
  }

  /** Runs one sync, whose requests follow `scripts` in order. Further requests succeed. */
  async runSync(scripts: RequestScript[]) {
    const remainingScripts = [...scripts];
    const killed = new Promise<'killed'>((resolve) => {
      this.context.network.interceptor = async (request, deliver) => {
        const { actions = [], outcome = 'success' } = remainingScripts.shift() ?? {};
        for (const action of actions) await this.performAction(action);

        if (outcome === 'success') return deliver();
        if (outcome === 'requestDelayed' || outcome === 'killedBeforeDelivery') {
          this.delayedDeliveries.push(deliver);
        }
        if (outcome === 'requestLost' || outcome === 'requestDelayed') {
          return loseRequest(request, deliver);
        }
        if (outcome === 'responseLost') return loseResponse(request, deliver);
        if (outcome === 'killedAfterDelivery') deliver();
        resolve('killed');
        return new Promise(() => undefined);
      };
    });
    const result = await Promise.race([killed, syncPosts(this.context)]);
    if (result === 'killed') this.context = await restartApp(this.context);
  }
}
