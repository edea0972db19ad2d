import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Photo } from '../../domain/bowlRecord';
import { RecordPhoto } from '../records/RecordPhoto';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface PhotoTileProps {
  photo: Photo;
  index: number;
  photoCount: number;
  onMakeCover: () => void;
  onRemove: () => void;
}

/** The first photo is the cover: the thumbnail on Home and the one that is published. */
export function PhotoTile({
  photo,
  index,
  photoCount,
  onMakeCover,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <View className="h-32 overflow-hidden rounded-item bg-field">
      <View
        accessible
        role="img"
        aria-label={t('record.photo', { number, total: photoCount })}
        className="flex-1"
      >
        <RecordPhoto photo={photo} />
      </View>
      <Pressable
        role="button"
        aria-label={t('editor.removePhoto', { number })}
        onPress={onRemove}
        className="absolute right-0 top-0 p-2 active:opacity-70"
      >
        <View className="h-8 w-8 items-center justify-center rounded-full bg-scrim">
          <Icon name="close" size={18} />
        </View>
      </Pressable>
      {index === 0 ? (
        <View className="absolute bottom-2 left-2 rounded-full bg-primary px-3 py-2">
          <AppText variant="label" weight="semibold" color="onPrimary">
            {t('editor.cover')}
          </AppText>
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t('editor.makeCoverLabel', { number })}
          onPress={onMakeCover}
          className="absolute bottom-0 left-0 max-w-full p-2 active:opacity-70"
        >
          <View className="rounded-full bg-scrim px-3 py-2">
            <AppText variant="label" weight="semibold">
              {t('editor.makeCover')}
            </AppText>
          </View>
        </Pressable>
      )}
    </View>
  );
}
