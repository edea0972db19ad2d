import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useRecordPages } from '../../hooks/useRecords';
import { RecordList } from '../records/RecordList';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

export function RecordSearch({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const pagesQuery = useRecordPages({ query });
  useBackHandler(useIsFocused(), onClose);

  return (
    <>
      <View className="flex-row items-center gap-1 pb-2 pl-2 pr-5 pt-6">
        <IconButton icon="arrow-back" label={t('common.back')} variant="plain" onPress={onClose} />
        <SearchField
          autoFocus
          label={t('home.search')}
          placeholder={t('home.searchPlaceholder')}
          onChangeQuery={setQuery}
          className="flex-1"
        />
      </View>
      <RecordList
        query={pagesQuery}
        emptyState={
          <EmptyState
            icon="search-off"
            title={t('home.noMatchesTitle')}
            message={t('home.noMatchesMessage')}
          />
        }
      />
    </>
  );
}
