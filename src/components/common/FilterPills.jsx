import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

const Pill = ({ label, isSelected, ...touchableProps }) => {
  const { colors } = useTheme();
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const FilterPills = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Pill
        key={String(option.value)}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -spacing.xs,
  },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: 40,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
    borderWidth: 1,
  },
});

export default FilterPills;
