import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import Icon from './Icon';
import ListRow from './ListRow';
import { useHasLargeText } from './useTextScale';

/** The whole row is the control, so its indicator is decorative. */
const ChoiceRow = ({ role, isChecked, ...rowProps }) => (
  <ListRow
    label={rowProps.title}
    {...rowProps}
    touchableProps={{
      role,
      'aria-checked': Boolean(isChecked),
      accessibilityHint: rowProps.subtitle,
    }}
  />
);

const SwitchIndicator = ({ isOn }) => {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.primary : colors.outline;
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: trackColor },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
        {isOn && <Icon name="checkmark" size={16} color="primary" />}
      </View>
    </View>
  );
};

const CheckIndicator = ({ name, isChecked }) => (
  <Icon name={name} size={26} color={isChecked ? 'primary' : 'outline'} />
);

export const SwitchRow = ({ value, onValueChange, ...rowProps }) => {
  // Beside large text, the switch would leave too little width for a word.
  const slotName = useHasLargeText() ? 'trailing' : 'control';
  return (
    <ChoiceRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      {...{ [slotName]: <SwitchIndicator isOn={value} /> }}
    />
  );
};

export const CheckboxRow = ({ value, onValueChange, ...rowProps }) => (
  <ChoiceRow
    {...rowProps}
    role="checkbox"
    isChecked={value}
    onPress={() => onValueChange(!value)}
    control={
      <CheckIndicator
        name={value ? 'checkbox' : 'square-outline'}
        isChecked={value}
      />
    }
  />
);

export const RadioRow = ({ isSelected, ...rowProps }) => (
  <ChoiceRow
    {...rowProps}
    role="radio"
    isChecked={isSelected}
    control={
      <CheckIndicator
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        isChecked={isSelected}
      />
    }
  />
);

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.full },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
