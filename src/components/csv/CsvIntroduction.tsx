import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '../transfer/FactList';
import { TransferHeading } from '../transfer/TransferHeading';
import { ExampleTable } from './ExampleTable';

export function CsvIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}
