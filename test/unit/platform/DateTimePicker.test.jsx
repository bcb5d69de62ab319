import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import DateTimePicker from '../../../src/platform/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const onConfirm = jest.fn();
const onDismiss = jest.fn();

const Picker = props => (
  <DateTimePicker
    mode="date"
    value="2027-03-09"
    title="Date"
    confirmLabel="Done"
    cancelLabel="Cancel"
    onConfirm={onConfirm}
    onDismiss={onDismiss}
    {...props}
  />
);

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const selectInstant = instant =>
    getDialogOptions().onValueChange({}, new Date(instant));

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('opens in UTC, with bounds that span whole days', () => {
    render(<Picker minimumDate="2027-03-09" maximumDate="2027-03-09" />);

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      timeZoneName: 'UTC',
      value: new Date('2027-03-09T12:00:00Z'),
      minimumDate: new Date('2027-03-09T00:00:00Z'),
      maximumDate: new Date('2027-03-09T23:59:59Z'),
    });
  });

  test('confirms a time as a wall-clock string', () => {
    render(<Picker mode="time" value="09:00" />);

    selectInstant('2000-01-01T02:30:00Z');

    expect(onConfirm).toHaveBeenCalledWith('02:30');
  });

  test('clamps a date beyond maximumDate', () => {
    render(<Picker maximumDate="2027-03-09" />);

    selectInstant('2027-03-10T12:00:00Z');

    expect(onConfirm).toHaveBeenCalledWith('2027-03-09');
  });

  test('keeps the dialog open on a re-render and calls the latest handler', () => {
    const latestOnConfirm = jest.fn();
    render(<Picker />);

    screen.rerender(<Picker onConfirm={latestOnConfirm} />);
    selectInstant('2027-03-10T12:00:00Z');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(latestOnConfirm).toHaveBeenCalledWith('2027-03-10');
  });

  test('reports dismissal', () => {
    render(<Picker />);

    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalled();
  });

  test('closes the dialog on unmount', () => {
    render(<Picker />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const selectInstant = instant =>
    act(() =>
      NativePicker.mock.lastCall[0].onValueChange({}, new Date(instant)),
    );
  const pressButton = name =>
    userEvent.press(screen.getByRole('button', { name }));
  const confirmSelection = async () => {
    await pressButton('Done');
    screen.UNSAFE_getByType(Modal).props.onDismiss();
  };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('confirms the selected date', async () => {
    render(<Picker />);

    selectInstant('2027-03-28T12:00:00Z');
    await confirmSelection();

    expect(onConfirm.mock.calls).toEqual([['2027-03-28']]);
  });

  test('does not confirm before the modal is dismissed', async () => {
    render(<Picker />);

    await pressButton('Done');

    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('confirms the displayed bound when value is before minimumDate', async () => {
    render(<Picker minimumDate="2027-04-01" />);

    await confirmSelection();

    expect(onConfirm).toHaveBeenCalledWith('2027-04-01');
  });

  test('discards the selection on cancel', async () => {
    render(<Picker />);

    selectInstant('2027-03-28T12:00:00Z');
    await pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('starts from the new value after a mode change', async () => {
    render(<Picker />);
    selectInstant('2027-03-28T12:00:00Z');

    screen.rerender(<Picker mode="time" value="09:00" />);
    await confirmSelection();

    expect(onConfirm).toHaveBeenCalledWith('09:00');
  });
});
