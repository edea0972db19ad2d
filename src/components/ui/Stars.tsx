import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Rating, RATINGS } from '../../domain/bowlRecord';
import { colors } from '../../theme/tokens';
import { Icon } from './Icon';

export function Stars({ score, size }: { score: Rating; size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('bowl.starCount', { count: score })}
      className="flex-row"
    >
      {RATINGS.map((rating) => (
        <Icon
          key={rating}
          name="star"
          size={size}
          color={rating <= score ? colors.primary : colors.outline}
        />
      ))}
    </View>
  );
}
