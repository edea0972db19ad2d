import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublisherProfile, useSaveNickname } from '../../hooks/usePublishing';
import { useToast } from '../../hooks/useToast';
import { NicknameDialog } from './NicknameDialog';

export function ChangeNicknameDialog({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const profileQuery = usePublisherProfile();
  const saveMutation = useSaveNickname();

  if (profileQuery.isPending) return null;
  return (
    <NicknameDialog
      title={t('publishing.nickname.change')}
      message={t('publishing.nickname.message')}
      confirmLabel={t('publishing.nickname.save')}
      initialNickname={profileQuery.data?.nickname ?? null}
      saveMutation={saveMutation}
      onSaved={() => showToast(t('publishing.nickname.saved'))}
      onClose={onClose}
    />
  );
}
