import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ValidBowlForm } from '../../domain/bowlForm';
import { playHaptic } from '../../platform/haptics';
import type { EditorSession } from '../../services/editor/editorSession';
import { useInvalidateRecords } from '../useRecords';
import { useToast } from '../useToast';

export function useSaveBowl(session: EditorSession): UseMutationResult<void, Error, ValidBowlForm> {
  const { t } = useTranslation();
  const showToast = useToast();
  const invalidateRecords = useInvalidateRecords();
  return useMutation({
    mutationFn: session.save,
    onSuccess: () => {
      invalidateRecords();
      showToast(t('editor.saved'));
    },
    onError: () => playHaptic('error'),
  });
}
