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

/** Short statements, such as what a task does and does not change. */
export function FactList({ title, facts }: FactListProps): ReactElement {
  return (
    <View className="gap-4">
      {title !== undefined && (
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      )}
      {facts.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon name={icon} size={20} color={colors.secondary} />
          <AppText className="flex-1">{text}</AppText>
        </View>
      ))}
    </View>
  );
}

export function FactCard(props: FactListProps): ReactElement {
  return (
    <Card>
      <FactList {...props} />
    </Card>
  );
}
