import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TransferHeading } from './TransferHeading';
import { TransferLayout } from './TransferLayout';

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
    <TransferLayout title={screenTitle} actions={[action]}>
      <TransferHeading isError icon="error-outline" title={title} message={message} />
      {children}
      <Notice icon="verified-user" message={t('settings.transfer.nothingChanged')} />
    </TransferLayout>
  );
}
