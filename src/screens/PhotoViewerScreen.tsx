import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ZoomablePhoto } from '../components/records/ZoomablePhoto';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { TopBar } from '../components/ui/TopBar';
import type { StackScreenProps } from '../navigation/routes';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { photos, initialIndex } = route.params;
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const photo = photos[photoIndex];
  const title = t('record.photo', { number: photoIndex + 1, total: photos.length });

  function changePhoto(step: number): void {
    if (photos[photoIndex + step]) setPhotoIndex(photoIndex + step);
  }

  return (
    <Screen>
      <TopBar isModal title={title} onBack={() => navigation.goBack()} />
      {photo && (
        <ZoomablePhoto key={photo.localUri} photo={photo} label={title} onSwipe={changePhoto} />
      )}
      <View className="h-20 flex-row items-center justify-center gap-6">
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('record.previousPhoto')}
              isDisabled={photoIndex === 0}
              onPress={() => changePhoto(-1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('record.nextPhoto')}
              isDisabled={photoIndex === photos.length - 1}
              onPress={() => changePhoto(1)}
            />
          </>
        )}
      </View>
    </Screen>
  );
}
