import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BowlFormValues } from '../../domain/bowlForm';
import { getDateOf } from '../../domain/dates';
import {
  applyPickerDate,
  getForeignOffset,
  getMaximumPickerDate,
  getPickerDate,
} from '../../domain/servedAt';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { useDeviceDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useServiceContext } from '../../hooks/useServiceContext';
import { colors } from '../../theme/tokens';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { ScrollTarget } from './FormScrollView';
import { PickerButton } from './PickerButton';

export function ServedAtField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const { DateTimePicker } = useServiceContext();
  const { setValue } = useFormContext<BowlFormValues>();
  const { value: servedAt, setFocusHandle, errorMessage } = useBowlField('servedAt');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = useDeviceDate();
  const dateText = getDateOf(servedAt) === today ? t('common.today') : formatDate(servedAt, 'date');
  const offset = getForeignOffset(servedAt);

  return (
    <ScrollTarget ref={setFocusHandle} className="gap-2">
      <PickerButton
        label={t('bowl.fields.servedAt')}
        leading={<Icon name="schedule" size={20} color={colors.secondary} />}
        value={t('editor.servedAt', { date: dateText, time: formatDate(servedAt, 'time') })}
        detail={offset === null ? undefined : t('editor.foreignOffset', { offset })}
        isExpanded={isPickerVisible}
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsPickerVisible(!isPickerVisible)}
      />
      <FieldError message={errorMessage} />
      {isPickerVisible && (
        <DateTimePicker
          label={t('editor.dateAndTime')}
          locale={language}
          value={getPickerDate(servedAt)}
          maximumDate={getMaximumPickerDate(servedAt)}
          onChange={(date) =>
            setValue('servedAt', applyPickerDate(servedAt, date), { shouldValidate: true })
          }
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </ScrollTarget>
  );
}
