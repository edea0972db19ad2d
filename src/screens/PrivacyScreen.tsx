import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactCard } from '../components/page/FactList';
import { PageHeading } from '../components/page/PageHeading';
import { PageLayout } from '../components/page/PageLayout';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'about.privacy' });
  return (
    <PageLayout title={t('title')}>
      <PageHeading title={t('heading')} message={t('summary')} />
      <FactCard
        title={t('publishing.title')}
        facts={[
          { icon: 'public', text: t('publishing.sent') },
          { icon: 'lock-outline', text: t('publishing.neverSent') },
          { icon: 'delete-outline', text: t('publishing.removal') },
        ]}
      />
      <FactCard
        title={t('timeline.title')}
        facts={[
          { icon: 'dns', text: t('timeline.address') },
          { icon: 'key', text: t('timeline.identity') },
        ]}
      />
      <FactCard
        title={t('map.title')}
        facts={[
          { icon: 'map', text: t('map.google') },
          { icon: 'my-location', text: t('map.location') },
          { icon: 'open-in-new', text: t('map.links') },
        ]}
      />
      <FactCard
        title={t('files.title')}
        facts={[
          { icon: 'ios-share', text: t('files.shared') },
          { icon: 'cloud-queue', text: t('files.systemBackup') },
        ]}
      />
    </PageLayout>
  );
}
