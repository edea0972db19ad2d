import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import type { BowlFormValues } from '../../domain/bowlForm';
import type { EditorSession } from '../../services/editor/editorSession';
import {
  type ImportedPhoto,
  importPhotos,
  type PhotoFailure,
  type PhotoSource,
} from '../../services/photos/importPhotos';
import { useServiceContext } from '../useServiceContext';

function getMutationKey(session: EditorSession): string[] {
  return ['photoImport', session.initialState.draft.recordId];
}

export function useIsImportingPhotos(session: EditorSession): boolean {
  return useIsMutating({ mutationKey: getMutationKey(session) }) > 0;
}

/** Adds picked photos to the form. A resumed draft also collects Android's pending result. */
export function usePhotoImport(
  session: EditorSession,
  onImport: (imports: ImportedPhoto[]) => void,
): UseMutationResult<PhotoFailure[], Error, PhotoSource> {
  const context = useServiceContext();
  const { getValues, setValue } = useFormContext<BowlFormValues>();

  const mutation = useMutation({
    mutationKey: getMutationKey(session),
    mutationFn: async (source: PhotoSource) => {
      // Android can destroy the app while the picker is open.
      await session.persistDraft(getValues());
      const { imports, failures } = await importPhotos(context, source, getValues('photos').length);
      const photos = imports.map(({ photo }) => photo);
      await session.trackPhotos(photos);
      setValue('photos', [...getValues('photos'), ...photos]);
      onImport(imports);
      // The import counts as finished only once the stored draft refers to the photos.
      await session.persistDraft(getValues());
      return failures;
    },
  });

  const { mutate } = mutation;
  useEffect(() => {
    if (session.initialState.origin === 'draft') mutate('pending');
  }, [mutate, session]);

  return mutation;
}
