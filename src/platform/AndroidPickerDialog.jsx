import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

import { getPickerProps, toWallClockValue } from './pickerValues';

const AndroidPickerDialog = props => {
  // Opening the dialog again on a re-render would reset the user's selection.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  const { mode } = props;
  useEffect(() => {
    const { is24Hour, confirmLabel, cancelLabel } = latestProps.current;
    DateTimePickerAndroid.open({
      ...getPickerProps(latestProps.current),
      is24Hour,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (event, date) =>
        latestProps.current.onConfirm(toWallClockValue(mode, date)),
      onDismiss: () => latestProps.current.onDismiss(),
      onError: () => latestProps.current.onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

export default AndroidPickerDialog;
