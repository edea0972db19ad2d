import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { LogEditorParams } from '../../navigation/routes';
import { createEditorSession, type EditorSession } from '../../services/editor/editorSession';
import { loadEditorState } from '../../services/editor/loadEditorState';
import { useServiceContext } from '../useServiceContext';

export function useEditorSession(
  routeKey: string,
  params: LogEditorParams = {},
): UseQueryResult<EditorSession> {
  const { t } = useTranslation();
  const context = useServiceContext();
  return useQuery({
    // Outside `RECORDS_QUERY_KEY`, because a write elsewhere must not restart an open editor.
    queryKey: ['editorSession', routeKey],
    gcTime: 0,
    queryFn: async () => {
      const initialState = await loadEditorState(context, params, t('bowl.defaultMenuName'));
      return createEditorSession(context, initialState);
    },
  });
}
