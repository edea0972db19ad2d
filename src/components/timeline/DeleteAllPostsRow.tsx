import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAllPosts, useHasPendingRemoval } from '../../hooks/usePublishing';
import { useToast } from '../../hooks/useToast';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

export function DeleteAllPostsRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const deleteMutation = useDeleteAllPosts();
  const hasPendingRemoval = useHasPendingRemoval();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAllPosts(): void {
    setIsConfirming(false);
    deleteMutation.mutate(undefined, {
      onSuccess: () => showToast(t('timeline.settings.deleteAllStarted')),
      onError: () => showToast(t('publishing.changeFailed'), 'error'),
    });
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="delete-outline"
        title={t('timeline.settings.deleteAll')}
        detail={t(
          hasPendingRemoval ? 'publishing.removalTitle' : 'timeline.settings.deleteAllDetail',
        )}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('timeline.settings.deleteAllTitle')}
        message={t('timeline.settings.deleteAllMessage')}
        confirmLabel={t('timeline.settings.deleteAllConfirm')}
        onConfirm={deleteAllPosts}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
