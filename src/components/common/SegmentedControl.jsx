import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';
import { useHasLargeText } from './useTextScale';

const SegmentedControl = ({ label, options, value, onChange }) => {
  const { colors, tones } = useTheme();
  const isRow = !useHasLargeText();
  const selectedStyle = {
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        isRow && styles.row,
        { backgroundColor: tones.neutral.background },
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isRow && styles.column,
              isSelected && selectedStyle,
            ]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radii.field },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  segment: {
    minHeight: sizes.touchTarget - spacing.sm,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field - spacing.xs,
  },
});

export default SegmentedControl;
