import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PHOTO_COUNT, type Photo } from '../../domain/bowlRecord';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { usePhotoImport } from '../../hooks/editor/usePhotoImport';
import type { EditorSession } from '../../services/editor/editorSession';
import type { ImportedPhoto } from '../../services/photos/importPhotos';
import { Button } from '../ui/Button';
import { CaptureTimeOffer } from './CaptureTimeOffer';
import { ScrollTarget, type ScrollTargetHandle } from './FormScrollView';
import { FormSection } from './FormSection';
import { PhotoFailureNotice } from './PhotoFailureNotice';
import { PhotoTile } from './PhotoTile';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'library', icon: 'photo-library' },
] as const;

export function PhotosSection({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation();
  const { value: photos, onChange } = useBowlField('photos');
  const [offerCandidates, setOfferCandidates] = useState<ImportedPhoto[]>([]);
  const photoImport = usePhotoImport(session, (imports) =>
    setOfferCandidates((previous) => [...previous, ...imports]),
  );
  const failures = photoImport.data ?? [];
  const activeSource = photoImport.isPending ? photoImport.variables : null;

  // The outcome appears below the buttons, which can be the last visible row.
  const scrollTargetRef = useRef<ScrollTargetHandle>(null);
  const pickerOutcome = photoImport.variables === 'pending' ? undefined : photoImport.data;
  useEffect(() => {
    if (pickerOutcome) scrollTargetRef.current?.focus();
  }, [pickerOutcome]);

  function listOtherPhotos({ localUri }: Photo): Photo[] {
    return photos.filter((photo) => photo.localUri !== localUri);
  }

  function removePhoto(removed: Photo): void {
    onChange(listOtherPhotos(removed));
    setOfferCandidates(offerCandidates.filter(({ photo }) => photo.localUri !== removed.localUri));
    if (failures.length > 0) photoImport.reset();
  }

  return (
    <ScrollTarget ref={scrollTargetRef}>
      <FormSection title={t('bowl.fields.photos')} hint={`${photos.length}/${MAX_PHOTO_COUNT}`}>
        <View className="flex-row flex-wrap gap-2">
          {SOURCE_BUTTONS.map(({ source, icon }) => (
            <Button
              key={source}
              label={t(`editor.photoSources.${source}`)}
              icon={icon}
              variant="secondary"
              isBusy={activeSource === source}
              isDisabled={activeSource !== null && activeSource !== source}
              onPress={() => photoImport.mutate(source)}
              className="min-w-[45%] grow"
            />
          ))}
        </View>
        {failures.length > 0 && <PhotoFailureNotice failures={failures} />}
        <CaptureTimeOffer imports={offerCandidates} onAccept={() => setOfferCandidates([])} />
        {photos.length > 0 && (
          <View className="-m-1 flex-row flex-wrap">
            {photos.map((photo, index) => (
              <View key={photo.localUri} className="w-1/2 p-1">
                <PhotoTile
                  photo={photo}
                  index={index}
                  photoCount={photos.length}
                  onMakeCover={() => onChange([photo, ...listOtherPhotos(photo)])}
                  onRemove={() => removePhoto(photo)}
                />
              </View>
            ))}
          </View>
        )}
      </FormSection>
    </ScrollTarget>
  );
}
