import { useRecyclingState } from '@shopify/flash-list';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getPostOrder } from '../../api/postContent';
import type { Post } from '../../api/types';
import type { Order } from '../../domain/bowlRecord';
import type { Size } from '../../domain/signboardLayout';
import { listCallItems, listRequestItems } from '../../domain/signboardWords';
import { useServiceContext } from '../../hooks/useServiceContext';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Signboard } from '../signboard/Signboard';
import { SignboardCaption, useSignboardCaption } from '../signboard/SignboardCaption';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';

const PHOTO_ASPECT_RATIO = 4 / 3;
const LEAD_BOARD_HEIGHT_DP = 200;
const LEAD_BOARD_INSET_DP = 12;

/** Grows with its words, so that a short call covers little of the photo. */
function getOverlaySize(order: Order, photoWidth: number): Size {
  const calls = listCallItems(order);
  // The noodle request is preceded by a rule.
  const columnCount = Math.max(calls.length, 2) + 1.5 * listRequestItems(order).length;
  const hasSuffix = calls.some(({ level }) => level !== 'normal');
  return {
    width: Math.round(photoWidth * (0.11 + 0.05 * columnCount)),
    height: Math.round(photoWidth * (hasSuffix ? 0.4 : 0.3)),
  };
}

/** The photo with a small signboard, or a large signboard if the photo is absent or fails to load. */
export function PostMedia({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { timelineApi } = useServiceContext();
  const width = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const [hasPhotoFailed, setHasPhotoFailed] = useRecyclingState(false, [post.photoKey]);
  const order = getPostOrder(post);
  const caption = useSignboardCaption(order);

  if (post.photoKey === null || hasPhotoFailed) {
    return (
      <View className="gap-2" style={{ padding: LEAD_BOARD_INSET_DP, paddingTop: 0 }}>
        <Signboard
          order={order}
          width={width - 2 * LEAD_BOARD_INSET_DP}
          height={LEAD_BOARD_HEIGHT_DP}
          footer={<SignboardCaption order={order} />}
        />
        {hasPhotoFailed && (
          <View className="-mb-1 flex-row items-center gap-3 pl-1">
            <AppText color="secondary" className="flex-1">
              {t('timeline.post.photoFailed')}
            </AppText>
            <Chip label={t('common.retry')} onPress={() => setHasPhotoFailed(false)} />
          </View>
        )}
      </View>
    );
  }
  return (
    <>
      <View className="bg-field">
        <Image
          accessible
          accessibilityLabel={t('timeline.post.photo', { nickname: post.nickname })}
          source={timelineApi.getPhotoUrl(post.photoKey)}
          recyclingKey={post.photoKey}
          onError={() => setHasPhotoFailed(true)}
          style={{ width: '100%', aspectRatio: PHOTO_ASPECT_RATIO }}
        />
        <View className="absolute right-3 top-3">
          <Signboard order={order} {...getOverlaySize(order, width)} />
        </View>
      </View>
      {caption !== null && (
        <AppText aria-hidden variant="label" color="secondary" className="px-4 pb-3.5 pt-3">
          {caption}
        </AppText>
      )}
    </>
  );
}
