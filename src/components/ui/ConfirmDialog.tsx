import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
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
  );
  return <Dialog {...dialogProps} footer={buttons} />;
}
