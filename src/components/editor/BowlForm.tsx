import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../domain/bowlRecord';
import { useBowlForm } from '../../hooks/editor/useBowlForm';
import { BowlTextField } from './BowlTextField';
import { EditorActions, type EditorActionsProps } from './EditorActions';
import { FormScrollView } from './FormScrollView';
import { OrderSections } from './OrderSections';
import { PhotosSection } from './PhotosSection';
import { RatingsSection } from './RatingsSection';
import { VisitSections } from './VisitSections';

/** Each field subscribes to its own value, so a change does not re-render this component. */
export function BowlForm({ session, onSaved }: EditorActionsProps): ReactElement {
  const { t } = useTranslation();
  const form = useBowlForm(session);
  return (
    <FormProvider {...form}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <FormScrollView>
          <VisitSections session={session} />
          <OrderSections />
          <RatingsSection />
          <PhotosSection session={session} />
          <BowlTextField
            multiline
            name="note"
            lengthLimit={MAX_NOTE_LENGTH}
            placeholder={t('editor.notePlaceholder')}
          />
        </FormScrollView>
        <EditorActions session={session} onSaved={onSaved} />
      </KeyboardAvoidingView>
    </FormProvider>
  );
}
