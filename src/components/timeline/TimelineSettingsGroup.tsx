import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimelineViewer } from '../../hooks/useModeration';
import { usePublisherProfile } from '../../hooks/usePublishing';
import { ChangeNicknameDialog } from '../publishing/ChangeNicknameDialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { DeleteAllPostsRow } from './DeleteAllPostsRow';

export function TimelineSettingsGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nickname = usePublisherProfile().data?.nickname;
  const blockedCount = useTimelineViewer().data?.blockedAuthors.length ?? 0;
  const [isEditingNickname, setIsEditingNickname] = useState(false);

  return (
    <ListGroup title={t('timeline.settings.title')}>
      <ListRow
        icon="person-outline"
        title={t('publishing.nickname.label')}
        detail={nickname ?? t('timeline.settings.noNickname')}
        onPress={() => setIsEditingNickname(true)}
      />
      <ListRow
        icon="block"
        title={t('timeline.block.title')}
        detail={
          blockedCount > 0
            ? t('timeline.block.count', { count: blockedCount })
            : t('timeline.block.none')
        }
        onPress={() => navigation.navigate('BlockedAuthors')}
      />
      <ListRow
        icon="gavel"
        title={t('publishing.rules.title')}
        detail={t('timeline.settings.rulesDetail')}
        onPress={() => navigation.navigate('TimelineRules')}
      />
      <DeleteAllPostsRow />
      {isEditingNickname && <ChangeNicknameDialog onClose={() => setIsEditingNickname(false)} />}
    </ListGroup>
  );
}
