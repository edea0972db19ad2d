import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactCard } from '../components/page/FactList';
import { PageHeading } from '../components/page/PageHeading';
import { PageLayout } from '../components/page/PageLayout';
import { PublicFieldList, RuleList } from '../components/publishing/PublishingTerms';
import { Card } from '../components/ui/Card';

export function TimelineRulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout title={t('publishing.rules.title')}>
      <PageHeading title={t('timeline.rules.heading')} message={t('timeline.rules.summary')} />
      <Card>
        <RuleList />
      </Card>
      <Card>
        <PublicFieldList />
      </Card>
      <FactCard
        title={t('timeline.rules.problemTitle')}
        facts={[
          { icon: 'outlined-flag', text: t('timeline.rules.report') },
          { icon: 'block', text: t('timeline.rules.block') },
        ]}
      />
    </PageLayout>
  );
}
