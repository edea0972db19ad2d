import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BlockedAuthorRow } from '../components/timeline/BlockedAuthorRow';
import { AppText } from '../components/ui/AppText';
import { EmptyState } from '../components/ui/EmptyState';
import { ListGroup } from '../components/ui/ListGroup';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { TopBar } from '../components/ui/TopBar';
import type { BlockedAuthor } from '../db/blockedAuthorRepository';
import { useTimelineViewer, useUnblockAuthor } from '../hooks/useModeration';
import { useToast } from '../hooks/useToast';
import type { StackScreenProps } from '../navigation/routes';

export function BlockedAuthorsScreen({
  navigation,
}: StackScreenProps<'BlockedAuthors'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const viewerQuery = useTimelineViewer();
  const unblockMutation = useUnblockAuthor();

  function unblockAuthor({ authorId, nickname }: BlockedAuthor): void {
    unblockMutation.mutate(authorId, {
      onSuccess: () => showToast(t('timeline.block.unblocked', { nickname })),
      onError: () => showToast(t('publishing.changeFailed'), 'error'),
    });
  }

  return (
    <Screen>
      <TopBar title={t('timeline.block.title')} onBack={() => navigation.goBack()} />
      <QueryContent
        query={viewerQuery}
        placeholder={<Skeleton blockHeights={[40, 72, 72]} className="px-5" />}
      >
        {({ blockedAuthors }) =>
          blockedAuthors.length === 0 ? (
            <EmptyState
              icon="block"
              title={t('timeline.block.emptyTitle')}
              message={t('timeline.block.emptyMessage')}
              action={{
                label: t('timeline.block.openTimeline'),
                variant: 'secondary',
                onPress: () => navigation.popTo('Tabs', { screen: 'Timeline' }),
              }}
            />
          ) : (
            <ScrollView contentContainerClassName="gap-4 px-5 pb-5 pt-2">
              <AppText color="secondary">{t('timeline.block.listMessage')}</AppText>
              <ListGroup>
                {blockedAuthors.map((author) => (
                  <BlockedAuthorRow
                    key={author.authorId}
                    author={author}
                    onUnblock={() => unblockAuthor(author)}
                  />
                ))}
              </ListGroup>
            </ScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
