import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '../../api/types';
import { useBlockAuthor, useReportPost } from '../../hooks/useModeration';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { PostByline } from './PostByline';

interface ReportSheetProps {
  post: Post;
  isVisible: boolean;
  onClose: () => void;
}

export function ReportSheet({ post, isVisible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const reportMutation = useReportPost();
  const blockMutation = useBlockAuthor();

  function reportPost(): void {
    onClose();
    // The callbacks of `mutate` would be dropped when a second report starts before this one ends.
    reportMutation.mutateAsync(post.id).then(
      () => showToast(t('timeline.report.sent')),
      () => showToast(t('timeline.report.failed'), 'error'),
    );
  }

  function blockAuthor(): void {
    onClose();
    blockMutation.mutate(post, {
      onSuccess: () => showToast(t('timeline.block.blocked', { nickname: post.nickname })),
      onError: () => showToast(t('publishing.changeFailed'), 'error'),
    });
  }

  return (
    <Sheet isVisible={isVisible} title={t('timeline.report.title')} onClose={onClose}>
      <View className="rounded-item border border-divider bg-group p-3">
        <PostByline post={post} />
      </View>
      <AppText color="secondary" className="pb-1">
        {t('timeline.report.message')}
      </AppText>
      <Button
        label={t('timeline.report.confirm')}
        icon="outlined-flag"
        variant="destructive"
        onPress={reportPost}
      />
      <Button
        label={t('timeline.block.action')}
        icon="block"
        variant="secondary"
        onPress={blockAuthor}
      />
      <AppText variant="label" color="placeholder" className="text-center">
        {t('timeline.block.message')}
      </AppText>
    </Sheet>
  );
}
