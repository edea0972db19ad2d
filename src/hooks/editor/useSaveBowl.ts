import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Badge } from '../../domain/badges';
import type { ValidBowlForm } from '../../domain/bowlForm';
import { getBadgeTitle } from '../../i18n/statsLabels';
import { playHaptic } from '../../platform/haptics';
import type { EditorSession } from '../../services/editor/editorSession';
import { useInvalidateRecords, useRecordQueryOptions } from '../useRecords';
import { useToast } from '../useToast';

export function useSaveBowl(
  session: EditorSession,
): UseMutationResult<Badge[], Error, ValidBowlForm> {
  const { t } = useTranslation();
  const showToast = useToast();
  const invalidateRecords = useInvalidateRecords();
  const queryClient = useQueryClient();
  const recordQueryOptions = useRecordQueryOptions(session.initialState.draft.recordId);
  return useMutation({
    mutationFn: session.save,
    onSuccess: async (badges) => {
      // Otherwise Record Detail's query would queue behind the aggregates of the whole log.
      await queryClient.prefetchQuery({ ...recordQueryOptions, staleTime: 0 });
      invalidateRecords();
      if (badges.length === 0) return showToast(t('editor.saved'));
      const titles = badges.map((badge) => getBadgeTitle(t, badge)).join(t('editor.listSeparator'));
      showToast(t('editor.savedWithBadges', { count: badges.length, titles }), 'badge');
    },
    onError: () => playHaptic('error'),
  });
}
