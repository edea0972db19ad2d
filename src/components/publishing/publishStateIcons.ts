import type { PublishState } from '../../domain/bowlRecord';
import type { IconName } from '../ui/Icon';

export const PUBLISH_STATE_ICONS: Record<Exclude<PublishState, 'local'>, IconName> = {
  pending: 'schedule',
  published: 'public',
  failed: 'error-outline',
};
