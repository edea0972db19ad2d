import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PublicFieldsCard, RulesCard } from '../components/publishing/PublishingTerms';
import { FactList } from '../components/transfer/FactList';
import { TransferHeading } from '../components/transfer/TransferHeading';
import { TransferLayout } from '../components/transfer/TransferLayout';

export function TimelineRulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TransferLayout title={t('publishing.rules.title')}>
      <TransferHeading title={t('timeline.rules.heading')} message={t('timeline.rules.summary')} />
      <RulesCard />
      <PublicFieldsCard />
      <FactList
        title={t('timeline.rules.problemTitle')}
        facts={[
          { icon: 'outlined-flag', text: t('timeline.rules.report') },
          { icon: 'block', text: t('timeline.rules.block') },
        ]}
      />
    </TransferLayout>
  );
}
