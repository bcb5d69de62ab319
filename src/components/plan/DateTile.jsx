import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing, useTheme } from '../../theme';
import { Text } from '../common';

const DateTile = ({ instant, tone }) => {
  const { tones } = useTheme();
  const { formatInstantDate } = useFormatters();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Text variant="chip" color={tone}>
        {formatInstantDate(instant, 'shortMonth').toUpperCase()}
      </Text>
      <Text variant="headline" color={tone}>
        {formatInstantDate(instant, 'dayOfMonth')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    padding: spacing.xs + 2,
    borderRadius: radii.field,
  },
});

export default DateTile;
