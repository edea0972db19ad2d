import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { FieldLabel } from '../ui/FieldLabel';

interface RatingLabelProps {
  label: string;
  /** The current rating in words, or `null` while it is unset. */
  valueText: string | null;
}

export function RatingLabel({ label, valueText }: RatingLabelProps): ReactElement {
  const { t } = useTranslation();
  const isRated = valueText !== null;
  return (
    <FieldLabel
      label={label}
      accessory={
        <AppText
          variant="label"
          weight={isRated ? 'semibold' : 'regular'}
          color={isRated ? 'primary' : 'placeholder'}
        >
          {valueText ?? t('bowl.notRated')}
        </AppText>
      }
    />
  );
}
