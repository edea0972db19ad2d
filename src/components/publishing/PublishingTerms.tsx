import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '../page/FactList';

export function PublicFieldList(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'publishing.visibility' });
  return (
    <FactList
      title={t('title')}
      facts={[
        { icon: 'public', text: t('public') },
        { icon: 'lock-outline', text: t('private') },
      ]}
    />
  );
}

export function RuleList({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'publishing.rules' });
  return (
    <FactList
      title={title}
      facts={[
        { icon: 'ramen-dining', text: t('ownBowls') },
        { icon: 'do-not-disturb', text: t('noAbuse') },
        { icon: 'gavel', text: t('enforcement') },
      ]}
    />
  );
}
