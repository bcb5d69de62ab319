import { useState } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';

import { clampToBounds } from '../../src/platform/pickerValues';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const isValidValue = (mode, value) => {
  const dateTime = mode === 'date' ? `${value}T00:00` : `2000-01-01T${value}`;
  return new Date(`${dateTime}:00Z`).toJSON() === `${dateTime}:00.000Z`;
};

const DialogButton = ({ label, ...props }) => (
  <Pressable role="button" aria-label={label} style={styles.button} {...props}>
    <Text style={styles.buttonLabel}>{label}</Text>
  </Pressable>
);

const PickerDialog = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) => {
  const [text, setText] = useState(value);
  const bounds = mode === 'date' ? { minimumDate, maximumDate } : {};
  if (bounds.minimumDate > bounds.maximumDate) {
    throw new Error(`minimumDate=${minimumDate} is after ${maximumDate}`);
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <TextInput
            aria-label={FORMATS[mode]}
            placeholder={FORMATS[mode]}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <View style={styles.actions}>
            <DialogButton label={cancelLabel} onPress={onDismiss} />
            <DialogButton
              label={confirmLabel}
              disabled={!isValidValue(mode, text)}
              onPress={() => onConfirm(clampToBounds(text, bounds))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

/** Takes the wall-clock string as text, in an input labelled with its format. */
const DateTimePicker = props => <PickerDialog key={props.mode} {...props} />;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: '#0008',
  },
  dialog: { gap: 16, padding: 24, borderRadius: 24, backgroundColor: '#FFF' },
  title: { fontFamily: 'Manrope-ExtraBold', fontSize: 20, color: '#111827' },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: 14,
    borderColor: '#7B8494',
    fontFamily: 'Manrope-Medium',
    fontSize: 18,
    color: '#111827',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16 },
  buttonLabel: { fontFamily: 'Manrope-Bold', fontSize: 16, color: '#004AC6' },
});

export default DateTimePicker;
