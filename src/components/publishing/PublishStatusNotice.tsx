import type { BowlRecord } from '../../domain/bowlRecord';

export function PublishStatusNotice(_props: { record: BowlRecord }): null {
  return null;
}
