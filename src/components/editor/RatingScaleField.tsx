import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RATINGS, type ScaleField } from '../../domain/bowlRecord';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { RatingLabel } from './RatingLabel';

const SCALE_ENDS = [1, 5] as const;

export function RatingScaleField({ name }: { name: ScaleField }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useBowlField(name);
  const label = t(`bowl.fields.${name}`);
  const options = RATINGS.map((rating) => ({
    value: rating,
    label: String(rating),
    accessibilityLabel: `${rating} ${t(`bowl.${name}.${rating}`)}`,
  }));
  return (
    <View className="gap-2 pb-2">
      <RatingLabel label={label} valueText={value && t(`bowl.${name}.${value}`)} />
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(rating) => onChange(rating === value ? null : rating)}
      />
      <View aria-hidden className="-mt-1 flex-row justify-between gap-3 px-3">
        {SCALE_ENDS.map((rating) => (
          <AppText key={rating} variant="chart" color="placeholder" className="shrink">
            {t(`bowl.${name}.${rating}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
