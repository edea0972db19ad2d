import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const PICKED_DATE = new Date(2024, 4, 3, 11, 40);
const PICKED_DATE_TIME = new Date(2024, 4, 3, 18, 20);

const props = {
  label: 'Date and time',
  locale: 'ja',
  value: new Date(2024, 4, 6, 11, 40),
  maximumDate: new Date(2024, 4, 6, 23, 59),
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  const getNativeProps = () => jest.mocked(NativeDateTimePicker).mock.lastCall?.[0];

  it('renders one dark picker for date and time in the interface language', () => {
    render(<DateTimePicker {...props} />);

    const { locale, value, maximumDate } = props;
    expect(getNativeProps()).toMatchObject({
      mode: 'datetime',
      themeVariant: 'dark',
      locale,
      value,
      maximumDate,
    });
  });

  it('reports a change and stays open', () => {
    render(<DateTimePicker {...props} />);

    getNativeProps()?.onValueChange?.(EVENT, PICKED_DATE_TIME);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE_TIME);
    expect(props.onClose).not.toHaveBeenCalled();
  });
} else {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  function confirmNextDialog(date: Date) {
    openDialog.mockImplementationOnce((dialog) => dialog.onValueChange?.(EVENT, date));
  }

  async function renderUntilClosed() {
    render(<DateTimePicker {...props} />);
    await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
  }

  it('asks for the date, then for the time on that date', async () => {
    confirmNextDialog(PICKED_DATE);
    confirmNextDialog(PICKED_DATE_TIME);

    await renderUntilClosed();

    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: 'date', value: props.value, maximumDate: props.maximumDate }],
      [{ mode: 'time', value: PICKED_DATE }],
    ]);
    expect(props.onChange.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  it('changes nothing when the time dialog is dismissed', async () => {
    confirmNextDialog(PICKED_DATE);
    openDialog.mockImplementationOnce((dialog) => dialog.onDismiss?.());

    await renderUntilClosed();

    expect(props.onChange).not.toHaveBeenCalled();
  });

  it('closes when the date dialog cannot open', async () => {
    openDialog.mockImplementationOnce((dialog) => dialog.onError?.(new Error('No activity')));

    await renderUntilClosed();

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog on a re-render', () => {
    const { rerender } = render(<DateTimePicker {...props} />);

    rerender(<DateTimePicker {...props} value={new Date(props.value)} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
