import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type RefCallBack, useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type BowlFormField,
  bowlFormSchema,
  type BowlFormValues,
  type ValidBowlForm,
} from '../../domain/bowlForm';
import type { validation } from '../../i18n/messages/validation';
import type { EditorSession } from '../../services/editor/editorSession';

/** Creates the form and writes each change to the draft, without re-rendering the caller. */
export function useBowlForm(
  session: EditorSession,
): UseFormReturn<BowlFormValues, unknown, ValidBowlForm> {
  const form = useForm({
    defaultValues: session.initialState.draft.values,
    resolver: zodResolver(bowlFormSchema),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name, type }) => {
          // Only a control's `onChange` has this type; prefill uses `setValue`.
          const editedField = type === 'change' ? (name as BowlFormField) : undefined;
          void session.persistDraft(values, editedField);
        },
      }),
    [session, subscribe],
  );

  return form;
}

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** The form calls `focus` on the first invalid field's handle. */
  setFocusHandle: RefCallBack;
  errorMessage: string | undefined;
}

/** Subscribes the caller to one field only. */
export function useBowlField<Name extends BowlFormField>(
  name: Name,
): FieldBinding<BowlFormValues[Name]> {
  const { t } = useTranslation();
  const { field, fieldState } = useController<BowlFormValues>({ name });
  const errorKey = fieldState.error?.message as keyof typeof validation.en | undefined;
  return {
    value: field.value as BowlFormValues[Name],
    onChange: field.onChange,
    setFocusHandle: field.ref,
    errorMessage: errorKey && t(`validation.${errorKey}`),
  };
}
