import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countCodePoints } from '../../domain/text';
import { useBowlField } from '../../hooks/editor/useBowlForm';
import { AppText } from '../ui/AppText';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { ScrollTarget } from './FormScrollView';

/** The counter appears once the text reaches this fraction of its limit. */
const COUNTER_THRESHOLD = 0.75;

function LengthCounter({ text, limit }: { text: string; limit: number }): ReactElement | null {
  const length = countCodePoints(text.trim());
  if (length < limit * COUNTER_THRESHOLD) return null;
  return (
    <AppText variant="label" font="figure" color={length > limit ? 'error' : 'placeholder'}>
      {length}/{limit}
    </AppText>
  );
}

interface BowlTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: 'menuName' | 'priceYen' | 'note';
  lengthLimit?: number;
  /** A change replaces the input's text with the form's value. */
  revision?: number;
}

export function BowlTextField({
  name,
  lengthLimit,
  revision,
  className,
  ...inputProps
}: BowlTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, setFocusHandle, errorMessage } = useBowlField(name);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <ScrollTarget ref={setFocusHandle} hasFocusedInput={isFocused} className={className}>
      <TextField
        key={revision}
        label={t(`bowl.fields.${name}`)}
        labelAccessory={
          lengthLimit !== undefined && <LengthCounter text={value} limit={lengthLimit} />
        }
        defaultValue={value}
        errorMessage={errorMessage}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </ScrollTarget>
  );
}
