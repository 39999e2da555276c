import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-03-12T09:00:00Z');

function buildPicker(onConfirm) {
  return (
    <DatePicker
      initialValue={new Date()}
      colorScheme="dark"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );
}

if (Platform.OS === 'android') {
  it('confirms the date that the system dialog returns', () => {
    const onConfirm = jest.fn();
    render(buildPicker(onConfirm));
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;

    dialog.onValueChange({}, SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('does not reopen the dialog when its props change', () => {
    render(buildPicker(jest.fn()));

    screen.rerender(buildPicker(jest.fn()));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  it.each([
    ['Done', [[SELECTED_DATE]]],
    ['Cancel', []],
  ])('confirms the selected date only with Done: %s', (name, expectedCalls) => {
    const onConfirm = jest.fn();
    render(buildPicker(onConfirm));
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, SELECTED_DATE);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onConfirm.mock.calls).toEqual(expectedCalls);
  });
}
