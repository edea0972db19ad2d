import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeading } from '../page/PageHeading';
import { PageLayout } from '../page/PageLayout';
import type { ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface TransferFailureProps {
  screenTitle: string;
  title: string;
  message: string;
  action: ButtonProps;
  children?: ReactNode;
}

/** The last step of an import, a backup or a restore that failed. */
export function TransferFailure({
  screenTitle,
  title,
  message,
  action,
  children,
}: TransferFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageLayout title={screenTitle} actions={[action]}>
      <PageHeading isError icon="error-outline" title={title} message={message} />
      {children}
      <Notice icon="verified-user" message={t('settings.transfer.nothingChanged')} />
    </PageLayout>
  );
}
