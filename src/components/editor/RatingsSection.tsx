import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCALE_FIELDS, VARIANCES } from '../../domain/bowlRecord';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { SwitchRow } from '../ui/SwitchRow';
import { ChoiceField } from './ChoiceField';
import { FormSection } from './FormSection';
import { RatingScaleField } from './RatingScaleField';
import { ScoreField } from './ScoreField';

/** Worst first, like the scales above it. */
const ASCENDING_VARIANCES = [...VARIANCES].reverse();

function FinishedSoupField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useBowlField('finishedSoup');
  return (
    <View className="mt-1 rounded-field bg-field px-4 py-1">
      <SwitchRow label={t('bowl.fields.finishedSoup')} value={value} onChange={onChange} />
    </View>
  );
}

export function RatingsSection(): ReactElement {
  const { t } = useTranslation();
  const varianceOptions = ASCENDING_VARIANCES.map((value) => ({
    value,
    label: t(`bowl.variance.${value}`),
  }));
  return (
    <FormSection title={t('bowl.sections.bowl')} hint={t('editor.ratingsHint')}>
      <ScoreField />
      {SCALE_FIELDS.map((name) => (
        <RatingScaleField key={name} name={name} />
      ))}
      <ChoiceField name="variance" options={varianceOptions} />
      <FinishedSoupField />
    </FormSection>
  );
}
