import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../domain/bowlRecord';
import { useServiceContext } from '../../hooks/useServiceContext';

interface RecordPhotoProps {
  photo: Photo;
  contentFit?: ImageContentFit;
}

/** A stored photo that fills its parent, which carries the accessibility label. */
export function RecordPhoto({ photo, contentFit = 'cover' }: RecordPhotoProps): ReactElement {
  const { fileSystem } = useServiceContext();
  return (
    <Image
      aria-hidden
      source={fileSystem.getImageSource(photo.localUri)}
      recyclingKey={photo.localUri}
      // A disk cache would keep a copy after the user deletes the photo.
      cachePolicy="memory"
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
