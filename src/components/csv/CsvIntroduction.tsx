import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactCard } from '../page/FactList';
import { PageHeading } from '../page/PageHeading';
import { PageLayout } from '../page/PageLayout';
import type { ButtonProps } from '../ui/Button';
import { ExampleTable } from './ExampleTable';

export function CsvIntroduction({ action }: { action: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout title={t('csv.importTitle')} actions={[action]}>
      <PageHeading
        icon="playlist-add"
        title={t('csv.introduction.title')}
        message={t('csv.introduction.message')}
      />
      <ExampleTable />
      <FactCard
        facts={[
          { icon: 'visibility', text: t('csv.introduction.preview') },
          { icon: 'lock-outline', text: t('csv.introduction.safety') },
          { icon: 'description', text: t('csv.introduction.format') },
        ]}
      />
    </PageLayout>
  );
}
