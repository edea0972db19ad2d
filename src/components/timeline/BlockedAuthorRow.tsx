import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BlockedAuthor } from '../../db/blockedAuthorRepository';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { AuthorAvatar } from './AuthorAvatar';

interface BlockedAuthorRowProps {
  author: BlockedAuthor;
  onUnblock: () => void;
}

export function BlockedAuthorRow({ author, onUnblock }: BlockedAuthorRowProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'timeline.block' });
  const { formatDate } = useFormatters();
  const { nickname, blockedAt } = author;
  return (
    <View className="flex-row items-center gap-3 bg-group px-4 py-3">
      <AuthorAvatar nickname={nickname} />
      <View accessible className="flex-1">
        <AppText variant="title" numberOfLines={2}>
          {nickname}
        </AppText>
        <AppText variant="label" color="secondary">
          {t('since', { date: formatDate(blockedAt, 'date') })}
        </AppText>
      </View>
      <Chip
        label={t('unblock')}
        accessibilityLabel={t('unblockLabel', { nickname })}
        onPress={onUnblock}
      />
    </View>
  );
}
