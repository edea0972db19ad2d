import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Post } from '../../api/types';
import { findShop } from '../../domain/catalog';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PostByline } from './PostByline';
import { PostMedia } from './PostMedia';

const BYLINE_CLASS = 'flex-1 py-3.5 pl-4 pr-2';
/** In a narrower window, Report shows only its icon to leave room for the shop name. */
const MIN_REPORT_LABEL_WIDTH_DP = 340;

interface PostCardProps {
  post: Post;
  isOwn: boolean;
  onReport: (post: Post) => void;
}

export const PostCard = memo(function PostCard({
  post,
  isOwn,
  onReport,
}: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasReportLabel = width / fontScale >= MIN_REPORT_LABEL_WIDTH_DP;
  const byline = <PostByline post={post} isOwn={isOwn} />;

  return (
    <View role="article" className="overflow-hidden rounded-card bg-card">
      <View className="flex-row">
        {findShop(post.shopId) ? (
          <Pressable
            role="link"
            onPress={() => navigation.navigate('ShopDetail', { shopId: post.shopId })}
            className={`${BYLINE_CLASS} active:opacity-70`}
          >
            {byline}
          </Pressable>
        ) : (
          <View accessible className={BYLINE_CLASS}>
            {byline}
          </View>
        )}
        {!isOwn && (
          <Pressable
            role="button"
            aria-label={t('timeline.report.actionLabel', { nickname: post.nickname })}
            onPress={() => onReport(post)}
            className="min-w-12 flex-row items-center justify-end gap-1 pl-1 pr-4 active:opacity-70"
          >
            <Icon name="outlined-flag" size={18} color={colors.secondary} />
            {hasReportLabel && (
              <AppText variant="label" color="secondary">
                {t('timeline.report.action')}
              </AppText>
            )}
          </Pressable>
        )}
      </View>
      <PostMedia post={post} />
    </View>
  );
});
