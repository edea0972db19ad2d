import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

export interface DateTimePickerProps {
  value: Date;
  onChange: (value: Date) => void;
}

export function DateTimePicker({ value, onChange }: DateTimePickerProps): ReactElement {
  return <NativeDateTimePicker value={value} onValueChange={(_event, date) => onChange(date)} />;
}
