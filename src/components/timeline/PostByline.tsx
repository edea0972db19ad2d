import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '../../api/types';
import { findShop, getShopColor } from '../../domain/catalog';
import { getJapanDateTime } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { AuthorAvatar } from './AuthorAvatar';

/** The author, the shop and the time in Japan. */
export function PostByline({ post, isOwn = false }: { post: Post; isOwn?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getShopShortName } = useFormatters();
  const shop = findShop(post.shopId);
  const shopName = shop ? getShopShortName(shop) : t('timeline.post.unlistedShop');
  const time = formatDate(getJapanDateTime(post.servedAt), 'time');

  return (
    <View className="flex-row items-center gap-3">
      <AuthorAvatar nickname={post.nickname} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="title" numberOfLines={1} className="shrink">
            {post.nickname}
          </AppText>
          {isOwn && (
            <View className="rounded-full bg-primary px-2 py-0.5">
              <AppText variant="chart" weight="bold" color="onPrimary">
                {t('timeline.post.you')}
              </AppText>
            </View>
          )}
        </View>
        <View className="flex-row items-center gap-1.5">
          <ColorDot color={shop ? getShopColor(shop) : colors.placeholder} />
          <AppText variant="label" color="secondary" className="flex-1">
            {t('timeline.post.shopAndTime', { shopName, time })}
          </AppText>
        </View>
      </View>
    </View>
  );
}
