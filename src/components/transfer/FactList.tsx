import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

interface FactListProps {
  title?: string;
  facts: { icon: IconName; text: string }[];
}

/** A card of short statements, such as what a task does and does not change. */
export function FactList({ title, facts }: FactListProps): ReactElement {
  return (
    <Card title={title}>
      {facts.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon name={icon} size={20} color={colors.secondary} />
          <AppText className="flex-1">{text}</AppText>
        </View>
      ))}
    </Card>
  );
}
