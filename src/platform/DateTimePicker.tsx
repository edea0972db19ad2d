import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** The picker is open while it is mounted. Its dates are in the phone's time zone. */
export interface DateTimePickerProps {
  /** The accessibility label. */
  label: string;
  /** Android's dialogs follow the phone's locale instead. */
  locale: string;
  value: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
  /** Called when the picker has closed itself, which an inline picker never does. */
  onClose: () => void;
}

function IosDateTimePicker({
  label,
  locale,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="spinner"
      themeVariant="dark"
      locale={locale}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Resolves to `null` when the dialog is dismissed or cannot open. */
function openAndroidDialog(options: {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
}): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined mode, and the library's component reopens its dialog on each render. */
function AndroidDateTimePicker({
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(async () => {
    const date = await openAndroidDialog({ mode: 'date', value, maximumDate });
    const dateTime = date && (await openAndroidDialog({ mode: 'time', value: date }));
    if (dateTime) onChange(dateTime);
    onClose();
  });

  useEffect(() => {
    void openDialogs();
  }, []);

  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
