import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeading } from '../page/PageHeading';
import { PageLayout } from '../page/PageLayout';

interface TransferResultProps {
  screenTitle: string;
  title: string;
  onOpenHome: () => void;
  children: ReactNode;
}

/** The last step of an import or a restore that succeeded. */
export function TransferResult({
  screenTitle,
  title,
  onOpenHome,
  children,
}: TransferResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout
      title={screenTitle}
      actions={[{ label: t('settings.transfer.openHome'), onPress: onOpenHome }]}
    >
      <PageHeading icon="check" title={title} message={t('settings.transfer.logUpdated')} />
      {children}
    </PageLayout>
  );
}
