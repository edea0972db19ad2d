import type { MutationStatus } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BowlFormValues } from '../../domain/bowlForm';
import type { BowlRecord } from '../../domain/bowlRecord';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { useIsImportingPhotos } from '../../hooks/editor/usePhotoImport';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { EditorSession } from '../../services/editor/editorSession';
import { PublishToggle } from '../publishing/PublishToggle';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OrderPreview } from './OrderPreview';

function PublishField({ savedRecord }: { savedRecord: BowlRecord | null }): ReactElement {
  const servedAt = useWatch<BowlFormValues, 'servedAt'>({ name: 'servedAt' });
  const { value, onChange } = useBowlField('shouldPublish');
  const hasPost = savedRecord !== null && savedRecord.publishState !== 'local';
  return <PublishToggle servedAt={servedAt} hasPost={hasPost} value={value} onChange={onChange} />;
}

interface EditorFooterProps {
  session: EditorSession;
  saveStatus: MutationStatus;
  onSave: () => void;
}

export function EditorFooter({ session, saveStatus, onSave }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCollapsed = useIsKeyboardVisible();
  const isImportingPhotos = useIsImportingPhotos(session);
  return (
    <View className="border-t border-divider bg-card px-5 py-3">
      {/* Stays mounted, because the toggle's own dialog opens the keyboard too. */}
      <View aria-hidden={isCollapsed} className={isCollapsed ? 'h-0 overflow-hidden' : 'h-auto'}>
        {saveStatus === 'error' && (
          <Notice isError message={t('editor.saveFailed')} className="mb-3" />
        )}
        <OrderPreview>
          <PublishField savedRecord={session.initialState.savedRecord} />
        </OrderPreview>
      </View>
      <Button
        label={t(isImportingPhotos ? 'editor.addingPhotos' : 'editor.save')}
        icon="check"
        isBusy={isImportingPhotos || saveStatus === 'pending' || saveStatus === 'success'}
        onPress={onSave}
      />
      {/* Continues the footer's colour behind the home indicator. */}
      <View
        className="absolute inset-x-0 bg-card"
        style={{ bottom: -insets.bottom, height: insets.bottom }}
      />
    </View>
  );
}
