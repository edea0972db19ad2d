import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      {children}
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={dialogProps.onClose}
          className="min-w-[45%] grow"
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
          className="min-w-[45%] grow"
        />
      </View>
    </Dialog>
  );
}
