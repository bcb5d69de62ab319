import { Platform } from 'react-native';

import AndroidPickerDialog from './AndroidPickerDialog';
import IosPickerSheet from './IosPickerSheet';
import { clampToBounds } from './pickerValues';

/**
 * The system picker, open while mounted. `value` and the argument of
 * `onConfirm` are wall-clock strings: 'YYYY-MM-DD' for `mode` "date", 'HH:mm'
 * for "time". `minimumDate` and `maximumDate` are inclusive and apply to dates.
 */
const DateTimePicker = ({ minimumDate, maximumDate, onConfirm, ...props }) => {
  const Picker = Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog;
  const bounds = props.mode === 'date' ? { minimumDate, maximumDate } : {};

  // Android applies the bounds in the device's zone, which can widen them by a
  // day, and iOS displays a clamped initial value without reporting it.
  const confirmValue = value => onConfirm(clampToBounds(value, bounds));

  return (
    <Picker key={props.mode} {...props} {...bounds} onConfirm={confirmValue} />
  );
};

export default DateTimePicker;
