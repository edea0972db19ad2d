import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '../transfer/FactList';
import { TransferHeading } from '../transfer/TransferHeading';
import { TransferLayout } from '../transfer/TransferLayout';
import type { ButtonProps } from '../ui/Button';
import { ExampleTable } from './ExampleTable';

export function CsvIntroduction({ action }: { action: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  return (
    <TransferLayout title={t('csv.importTitle')} actions={[action]}>
      <TransferHeading
        icon="playlist-add"
        title={t('csv.introduction.title')}
        message={t('csv.introduction.message')}
      />
      <ExampleTable />
      <FactList
        facts={[
          { icon: 'visibility', text: t('csv.introduction.preview') },
          { icon: 'lock-outline', text: t('csv.introduction.safety') },
          { icon: 'description', text: t('csv.introduction.format') },
        ]}
      />
    </TransferLayout>
  );
}
