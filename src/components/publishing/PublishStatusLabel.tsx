import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BowlRecord } from '../../domain/bowlRecord';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PUBLISH_STATE_ICONS } from './publishStateIcons';

export function PublishStatusLabel({ record }: { record: BowlRecord }): ReactElement | null {
  const { t } = useTranslation();
  const { publishState } = record;
  if (publishState === 'local') return null;

  const color = publishState === 'failed' ? 'error' : 'secondary';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={PUBLISH_STATE_ICONS[publishState]} size={14} color={colors[color]} />
      <AppText variant="label" weight="semibold" color={color} className="shrink">
        {t(`publishing.states.${publishState}`)}
      </AppText>
    </View>
  );
}
