import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPickerProps, toWallClockValue } from './pickerValues';

/** The iOS picker follows the system's 12/24-hour setting by itself. */
const IosPickerSheet = ({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  ...pickerOptions
}) => {
  const { mode } = pickerOptions;
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(pickerOptions.value);
  const [isConfirmed, setIsConfirmed] = useState(false);

  // onConfirm can open a dialog, which iOS presents only once this modal is dismissed.
  return (
    <Modal
      transparent
      animationType="fade"
      visible={!isConfirmed}
      onDismiss={() => onConfirm(value)}
      onRequestClose={onDismiss}
    >
      <Pressable
        accessible={false}
        onPress={onDismiss}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      <View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <NativePicker
            {...getPickerProps({ ...pickerOptions, value })}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(event, date) =>
              setValue(toWallClockValue(mode, date))
            }
            style={styles.picker}
          />
          <Button
            mode="contained"
            contentStyle={styles.button}
            onPress={() => setIsConfirmed(true)}
          >
            {confirmLabel}
          </Button>
          <Button contentStyle={styles.button} onPress={onDismiss}>
            {cancelLabel}
          </Button>
        </ScrollView>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: StyleSheet.absoluteFill,
  sheet: {
    marginTop: 'auto',
    maxHeight: '90%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  content: { padding: 16, paddingTop: 24, gap: 8 },
  picker: { alignSelf: 'center' },
  button: { minHeight: 52 },
});

export default IosPickerSheet;
