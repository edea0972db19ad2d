import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RATINGS } from '../../domain/bowlRecord';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { playHaptic } from '../../platform/haptics';
import { colors } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { RatingLabel } from './RatingLabel';

export function ScoreField(): ReactElement {
  const { t } = useTranslation();
  const { value: score, onChange } = useBowlField('score');
  const label = t('bowl.fields.score');
  return (
    <View className="gap-2 pb-2">
      <RatingLabel label={label} valueText={score && t('bowl.starCount', { count: score })} />
      <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-field">
        {RATINGS.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={t('bowl.starCount', { count: rating })}
            aria-checked={rating === score}
            onPress={() => {
              playHaptic('selection');
              onChange(rating === score ? null : rating);
            }}
            className="h-14 flex-1 items-center justify-center active:opacity-70"
          >
            {rating <= (score ?? 0) ? (
              <Icon name="star" size={32} color={colors.primary} />
            ) : (
              <Icon name="star-border" size={32} color={colors.placeholder} />
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}
