import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

export interface CountRow {
  icon: IconName;
  label: string;
  count: number;
}

interface CountCardProps {
  title?: string;
  rows: CountRow[];
}

export function CountCard({ title, rows }: CountCardProps): ReactElement {
  const { formatInteger } = useFormatters();
  return (
    <Card title={title}>
      {rows.map(({ icon, label, count }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatInteger(count)}`}
          className="flex-row items-center gap-3"
        >
          <Icon name={icon} size={20} color={colors.secondary} />
          <AppText color="secondary" className="flex-1">
            {label}
          </AppText>
          <AppText variant="heading" font="figure" color={count === 0 ? 'placeholder' : 'text'}>
            {formatInteger(count)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
