import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { fontFamilies, useTheme } from '../../theme';
import Button from './Button';
import Dialog from './Dialog';
import Field, { ValueBox } from './Field';
import PickerButton from './PickerButton';

const renderItems = options =>
  options.map(({ value, label }) => (
    <Picker.Item key={value} value={value} label={label} />
  ));

/** On iOS the picker is an inline wheel, so it opens in a sheet. */
const WheelSelect = ({
  label,
  options,
  value,
  onChange,
  disabled,
  boxProps,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draft, setDraft] = useState(null);

  const commitDraft = () => {
    setDraft(null);
    if (draft.value !== value) {
      onChange(draft.value);
    }
  };

  return (
    <>
      <PickerButton
        {...boxProps}
        label={label}
        disabled={disabled}
        onPress={() => setDraft({ value })}
      />
      <Dialog
        visible={draft !== null}
        title={label}
        onDismiss={() => setDraft(null)}
        actions={<Button label={t('common.done')} onPress={commitDraft} />}
      >
        <Picker
          testID="picker-wheel"
          selectedValue={draft?.value}
          onValueChange={nextValue => setDraft({ value: nextValue })}
          itemStyle={{ color: colors.text, fontFamily: fontFamilies.medium }}
        >
          {renderItems(options)}
        </Picker>
      </Dialog>
    </>
  );
};

/** The picker opens its own list; it lies, invisible, over the styled box. */
const DropdownSelect = ({
  label,
  options,
  value,
  onChange,
  disabled,
  boxProps,
}) => (
  <View aria-disabled={disabled} style={disabled && styles.disabled}>
    <ValueBox {...boxProps} aria-hidden />
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={nextValue => onChange(nextValue)}
      style={styles.overlay}
    >
      {renderItems(options)}
    </Picker>
  </View>
);

/** `options` is a list of `{value, label}` with string values. */
const SelectField = ({
  label,
  options,
  value,
  placeholder,
  icon,
  iconColor,
  error,
  hint,
  ...selectProps
}) => {
  const { t } = useTranslation();
  const Select = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;
  const selectedOption = options.find(option => option.value === value);
  // The picker reports only changes, so an unset value needs an item of its own.
  const unsetOption = { value: '', label: placeholder ?? t('common.choose') };

  return (
    <Field label={label} error={error} hint={hint}>
      <Select
        {...selectProps}
        label={label}
        options={selectedOption ? options : [unsetOption, ...options]}
        value={(selectedOption ?? unsetOption).value}
        boxProps={{
          icon,
          iconColor,
          text: selectedOption?.label,
          placeholder: unsetOption.label,
          trailingIcon: 'chevron-down',
          hasError: Boolean(error),
        }}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
  },
  disabled: { opacity: 0.5 },
});

export default SelectField;
