import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { prepareDraftRecovery } from '../../services/editor/loadEditorState';
import { useServiceContext } from '../useServiceContext';

/** Reopens the editor at launch when the app was killed with an unsaved bowl. */
export function useDraftRecovery(): void {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { data: hasDraft } = useQuery({
    queryKey: ['draftRecovery'],
    gcTime: 0,
    queryFn: () => prepareDraftRecovery(context),
  });

  useEffect(() => {
    if (hasDraft) navigation.navigate('LogEditor');
  }, [hasDraft, navigation]);
}
