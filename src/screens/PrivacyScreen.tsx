import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '../components/transfer/FactList';
import { TransferHeading } from '../components/transfer/TransferHeading';
import { TransferLayout } from '../components/transfer/TransferLayout';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'about.privacy' });
  return (
    <TransferLayout title={t('title')}>
      <TransferHeading title={t('heading')} message={t('summary')} />
      <FactList
        title={t('publishing.title')}
        facts={[
          { icon: 'public', text: t('publishing.sent') },
          { icon: 'lock-outline', text: t('publishing.neverSent') },
          { icon: 'delete-outline', text: t('publishing.removal') },
        ]}
      />
      <FactList
        title={t('timeline.title')}
        facts={[
          { icon: 'dns', text: t('timeline.address') },
          { icon: 'key', text: t('timeline.identity') },
        ]}
      />
      <FactList
        title={t('map.title')}
        facts={[
          { icon: 'map', text: t('map.google') },
          { icon: 'my-location', text: t('map.location') },
          { icon: 'open-in-new', text: t('map.links') },
        ]}
      />
      <FactList
        title={t('files.title')}
        facts={[
          { icon: 'ios-share', text: t('files.shared') },
          { icon: 'cloud-queue', text: t('files.systemBackup') },
        ]}
      />
    </TransferLayout>
  );
}
