import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublishFailure, useRetryPost } from '../../hooks/usePublishing';
import { useToast } from '../../hooks/useToast';
import { Notice } from '../ui/Notice';
import { ChangeNicknameDialog } from './ChangeNicknameDialog';

export function PublishFailureNotice({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const failure = usePublishFailure(recordId).data;
  const retryMutation = useRetryPost();
  const [isEditingNickname, setIsEditingNickname] = useState(false);

  function retryPost(): void {
    retryMutation.mutate(recordId, {
      onError: () => showToast(t('publishing.changeFailed'), 'error'),
    });
  }

  if (!failure) return null;
  return (
    <>
      <Notice
        isError
        title={t(
          failure === 'dailyLimit' ? 'publishing.dailyLimitTitle' : 'publishing.states.failed',
        )}
        message={t(`publishing.failures.${failure}`)}
        action={
          failure === 'nicknameRefused'
            ? { label: t('publishing.nickname.change'), onPress: () => setIsEditingNickname(true) }
            : { label: t('common.retry'), onPress: retryPost }
        }
      />
      {isEditingNickname && <ChangeNicknameDialog onClose={() => setIsEditingNickname(false)} />}
    </>
  );
}
