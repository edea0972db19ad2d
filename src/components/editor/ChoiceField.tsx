import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BowlFormValues } from '../../domain/bowlForm';
import type { CallField } from '../../domain/bowlRecord';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { FieldLabel } from '../ui/FieldLabel';
import { SegmentedControl } from '../ui/SegmentedControl';

type ChoiceFieldName = CallField | 'noodleAmount' | 'variance';

interface ChoiceFieldProps {
  name: ChoiceFieldName;
  options: { value: BowlFormValues[ChoiceFieldName]; label: string }[];
}

export function ChoiceField({ name, options }: ChoiceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useBowlField(name);
  const label = t(`bowl.fields.${name}`);
  return (
    <View className="gap-2">
      <FieldLabel label={label} />
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}
