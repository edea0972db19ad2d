import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { areFormValuesEqual, type BowlFormValues } from '../../domain/bowlForm';
import type { EditorSession } from '../../services/editor/editorSession';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DiscardGuardProps {
  session: EditorSession;
  saveStatus: MutationStatus;
}

/** Intercepts every way out of the editor to discard the draft, and asks first if it has changes. */
export function DiscardGuard({ session, saveStatus }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getValues } = useFormContext<BowlFormValues>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { draft, origin, savedRecord } = session.initialState;
  const messageKey = savedRecord ? 'editor.discardChanges' : 'editor.discardBowl';

  function hasChanges(): boolean {
    return origin === 'draft' || !areFormValuesEqual(getValues(), draft.values);
  }

  function discardAndLeave(action: NavigationAction): void {
    setBlockedAction(null);
    void session.discard();
    navigation.dispatch(action);
  }

  usePreventRemove(saveStatus !== 'success', ({ data: { action } }) => {
    if (saveStatus === 'pending') return;
    Keyboard.dismiss();
    if (hasChanges()) setBlockedAction(action);
    else discardAndLeave(action);
  });

  return (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title={t(`${messageKey}.title`)}
      message={t(`${messageKey}.message`)}
      confirmLabel={t('editor.discard')}
      cancelLabel={t('editor.keepEditing')}
      onConfirm={() => blockedAction && discardAndLeave(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
