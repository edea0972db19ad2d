import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BowlForm } from '../components/editor/BowlForm';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { TopBar } from '../components/ui/TopBar';
import { useEditorSession } from '../hooks/editor/useEditorSession';
import type { StackScreenProps } from '../navigation/routes';

export function LogEditorScreen({
  navigation,
  route,
}: StackScreenProps<'LogEditor'>): ReactElement {
  const { t } = useTranslation();
  const sessionQuery = useEditorSession(route.key, route.params);
  const isAboveRecordDetail = route.params?.recordId !== undefined;
  // A resumed draft can belong to a saved record although the route names none.
  const isEditing = isAboveRecordDetail || Boolean(sessionQuery.data?.initialState.savedRecord);

  function showRecordDetail(recordId: string): void {
    if (isAboveRecordDetail) navigation.goBack();
    else navigation.replace('RecordDetail', { recordId });
  }

  return (
    <Screen>
      <TopBar
        isModal
        title={t(isEditing ? 'editor.editTitle' : 'editor.newTitle')}
        onBack={() => navigation.goBack()}
      />
      <QueryContent
        query={sessionQuery}
        placeholder={<Skeleton blockHeights={[60, 48, 112, 160, 160]} className="px-5" />}
      >
        {(session) => <BowlForm session={session} onSaved={showRecordDetail} />}
      </QueryContent>
    </Screen>
  );
}
