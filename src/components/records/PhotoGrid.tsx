import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Photo } from '../../domain/bowlRecord';
import { colors } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { RecordPhoto } from './RecordPhoto';

export function PhotoGrid({ photos }: { photos: Photo[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLeadPhoto = photos.length % 2 === 1;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.localUri}
          role="button"
          aria-label={t('record.photo', { number: index + 1, total: photos.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          className={`grow items-center justify-center overflow-hidden rounded-item bg-field active:opacity-70 ${hasLeadPhoto && index === 0 ? 'h-56 basis-full' : 'h-32 basis-2/5'}`}
        >
          <Icon name="image" color={colors.placeholder} />
          <RecordPhoto photo={photo} />
        </Pressable>
      ))}
    </View>
  );
}
