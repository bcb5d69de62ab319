import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import Text from './Text';

const StatusChip = ({ label, tone = 'primary' }) => (
  <View
    style={[
      styles.chip,
      { backgroundColor: useTheme().tones[tone].background },
    ]}
  >
    <Text variant="chip" color={tone} style={styles.label}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1 },
});

export default StatusChip;
