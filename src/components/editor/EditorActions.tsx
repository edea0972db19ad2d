import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { BowlFormValues, ValidBowlForm } from '../../domain/bowlForm';
import { useSaveBowl } from '../../hooks/editor/useSaveBowl';
import { playHaptic } from '../../platform/haptics';
import type { EditorSession } from '../../services/editor/editorSession';
import { DiscardGuard } from './DiscardGuard';
import { EditorFooter } from './EditorFooter';

export interface EditorActionsProps {
  session: EditorSession;
  onSaved: (recordId: string) => void;
}

/** Saving and discarding. Their state lives here so that it never re-renders the fields. */
export function EditorActions({ session, onSaved }: EditorActionsProps): ReactElement {
  const { handleSubmit } = useFormContext<BowlFormValues, unknown, ValidBowlForm>();
  const { mutate: saveBowl, status } = useSaveBowl(session);
  const notifySaved = useEffectEvent(() => onSaved(session.initialState.draft.recordId));

  // An effect runs after `DiscardGuard` has rendered the new status and stopped blocking.
  useEffect(() => {
    if (status === 'success') notifySaved();
  }, [status]);

  function submitForm(): void {
    Keyboard.dismiss();
    void handleSubmit(
      (form) => saveBowl(form),
      () => playHaptic('error'),
    )();
  }

  return (
    <>
      <EditorFooter session={session} saveStatus={status} onSave={submitForm} />
      <DiscardGuard session={session} saveStatus={status} />
    </>
  );
}
