import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { type NicknameError, nicknameSchema } from '../../domain/nickname';
import type { PublishingMutation } from '../../hooks/usePublishing';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

const formSchema = z.object({ nickname: nicknameSchema });

interface NicknameDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  initialNickname: string | null;
  saveMutation: PublishingMutation<string>;
  onSaved: () => void;
  onClose: () => void;
  /** Shown below the field. */
  children?: ReactNode;
}

/** Visible while mounted, so that each opening starts from `initialNickname`. */
export function NicknameDialog({
  initialNickname,
  saveMutation,
  onSaved,
  onClose,
  children,
  ...dialogProps
}: NicknameDialogProps): ReactElement {
  const { t } = useTranslation();
  const defaultValues = { nickname: initialNickname ?? '' };
  const { control, handleSubmit } = useForm({ defaultValues, resolver: zodResolver(formSchema) });

  const submitForm = handleSubmit(({ nickname }) =>
    saveMutation.mutate(nickname, {
      onSuccess: () => {
        onClose();
        onSaved();
      },
    }),
  );

  return (
    <ConfirmDialog
      isVisible
      isBusy={saveMutation.isPending}
      onConfirm={() => void submitForm()}
      onClose={onClose}
      {...dialogProps}
    >
      <Controller
        control={control}
        name="nickname"
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            label={t('publishing.nickname.label')}
            placeholder={t('publishing.nickname.placeholder')}
            defaultValue={defaultValues.nickname}
            errorMessage={
              error && t(`publishing.nickname.errors.${error.message as NicknameError}`)
            }
            autoComplete="off"
            returnKeyType="done"
            onChangeText={field.onChange}
          />
        )}
      />
      {saveMutation.isError && <Notice isError message={t('publishing.changeFailed')} />}
      {children}
    </ConfirmDialog>
  );
}
