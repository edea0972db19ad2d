import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BowlRecord, CALL_FIELDS, REQUEST_FIELDS } from '../../domain/bowlRecord';
import { Card } from '../ui/Card';
import { DetailRow } from './DetailRow';

export function OrderCards({ record }: { record: BowlRecord }): ReactElement {
  const { t } = useTranslation();
  const { priceYen } = record;
  return (
    <>
      <Card title={t('bowl.sections.ticket')}>
        <DetailRow label={t('bowl.fields.menuName')} value={record.menuName} />
        <DetailRow
          label={t('bowl.fields.priceYen')}
          value={priceYen === null ? t('record.noPrice') : t('common.yen', { amount: priceYen })}
          isMuted={priceYen === null}
        />
      </Card>
      <Card title={t('bowl.sections.requests')}>
        <DetailRow
          label={t('bowl.fields.noodleAmount')}
          value={t(`bowl.noodleAmount.${record.noodleAmount}`)}
        />
        {REQUEST_FIELDS.map((field) => (
          <DetailRow
            key={field}
            label={t(`bowl.fields.${field}`)}
            value={t(record[field] ? 'bowl.yes' : 'bowl.no')}
            isMuted={!record[field]}
          />
        ))}
      </Card>
      <Card title={t('bowl.sections.call')}>
        {CALL_FIELDS.map((field) => (
          <DetailRow
            key={field}
            label={t(`bowl.fields.${field}`)}
            value={t(`bowl.callLevel.${record[field]}`)}
            isMuted={record[field] === 'none'}
          />
        ))}
      </Card>
    </>
  );
}
