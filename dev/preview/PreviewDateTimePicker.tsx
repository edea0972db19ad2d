import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/platform/DateTimePicker';
import { colors, radii } from '../../src/theme/tokens';
import { LATIN_FONT_FAMILIES } from '../../src/theme/typography';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

/** The browser's date and time input, inline like the iOS picker. */
export function PreviewDateTimePicker({
  label,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={dayjs(value).format(INPUT_FORMAT)}
      max={dayjs(maximumDate).format(INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.value !== '') onChange(new Date(target.value));
      }}
      style={{
        padding: '12px 16px',
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.field,
        background: colors.group,
        color: colors.text,
        colorScheme: 'dark',
        font: `16px ${LATIN_FONT_FAMILIES.regular}`,
      }}
    />
  );
}
