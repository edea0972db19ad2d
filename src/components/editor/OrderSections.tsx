import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CALL_FIELDS,
  CALL_LEVELS,
  NOODLE_AMOUNTS,
  REQUEST_FIELDS,
  type RequestField,
} from '../../domain/bowlRecord';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { Chip } from '../ui/Chip';
import { ChoiceField } from './ChoiceField';
import { FormSection } from './FormSection';

function RequestChip({ name }: { name: RequestField }): ReactElement {
  const { t } = useTranslation();
  const { value: isChecked, onChange } = useBowlField(name);
  return (
    <Chip
      label={t(`bowl.fields.${name}`)}
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="grow"
    />
  );
}

/** The requests and the call: everything that appears on the signboard. */
export function OrderSections(): ReactElement {
  const { t } = useTranslation();
  const noodleOptions = NOODLE_AMOUNTS.map((value) => ({
    value,
    label: t(`bowl.noodleAmount.${value}`),
  }));
  const callOptions = CALL_LEVELS.map((value) => ({ value, label: t(`bowl.callLevel.${value}`) }));
  return (
    <>
      <FormSection title={t('bowl.sections.requests')}>
        <ChoiceField name="noodleAmount" options={noodleOptions} />
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {REQUEST_FIELDS.map((name) => (
            <RequestChip key={name} name={name} />
          ))}
        </View>
      </FormSection>
      <FormSection title={t('bowl.sections.call')} hint={t('editor.callHint')}>
        {CALL_FIELDS.map((name) => (
          <ChoiceField key={name} name={name} options={callOptions} />
        ))}
      </FormSection>
    </>
  );
}
