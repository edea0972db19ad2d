import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Badge } from '../../domain/badges';
import type { ValidBowlForm } from '../../domain/bowlForm';
import { getBadgeTitle } from '../../i18n/statsLabels';
import { playHaptic } from '../../platform/haptics';
import type { EditorSession } from '../../services/editor/editorSession';
import { useInvalidateRecords } from '../useRecords';
import { useToast } from '../useToast';

export function useSaveBowl(
  session: EditorSession,
): UseMutationResult<Badge[], Error, ValidBowlForm> {
  const { t } = useTranslation();
  const showToast = useToast();
  const invalidateRecords = useInvalidateRecords();
  return useMutation({
    mutationFn: session.save,
    onSuccess: (badges) => {
      invalidateRecords();
      if (badges.length === 0) return showToast(t('editor.saved'));
      const titles = badges.map((badge) => getBadgeTitle(t, badge)).join(t('editor.listSeparator'));
      showToast(t('editor.savedWithBadges', { count: badges.length, titles }), 'badge');
    },
    onError: () => playHaptic('error'),
  });
}
