import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shop } from '../../domain/catalog';
import { useLocateUser } from '../../hooks/useLocateUser';
import { useServiceContext } from '../../hooks/useServiceContext';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { ShopPickerList } from './ShopPickerList';

export function ShopPicker({ onSelect }: { onSelect: (shop: Shop) => void }): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useServiceContext();
  const [query, setQuery] = useState('');
  const locateMutation = useLocateUser();
  const location = locateMutation.data;
  const position = location?.status === 'located' ? location.position : null;
  const isNearMeChecked = locateMutation.isPending || position !== null;

  return (
    <>
      <View className="gap-3 px-5 pb-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <SearchField
            label={t('shopPicker.search')}
            placeholder={t('shopPicker.searchPlaceholder')}
            onChangeQuery={setQuery}
            className="grow basis-[156px]"
          />
          <Chip
            icon="near-me"
            label={t('shopPicker.nearMe')}
            isChecked={isNearMeChecked}
            onPress={() => (isNearMeChecked ? locateMutation.reset() : locateMutation.mutate())}
          />
        </View>
        {locateMutation.isPending && (
          <Notice icon="location-searching" message={t('shopPicker.locating')} />
        )}
        {location?.status === 'denied' && (
          <Notice
            icon="location-off"
            message={t('common.locationDenied')}
            action={{
              label: t('common.openSystemSettings'),
              onPress: () => void linkOpener.openSystemSettings(),
            }}
          />
        )}
        {location?.status === 'unavailable' && (
          <Notice
            icon="location-disabled"
            message={t('common.locationUnavailable')}
            action={{ label: t('common.retry'), onPress: () => locateMutation.mutate() }}
          />
        )}
      </View>
      <ShopPickerList query={query} position={position} onSelect={onSelect} />
    </>
  );
}
