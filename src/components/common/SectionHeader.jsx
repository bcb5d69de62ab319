import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Text from './Text';
import TextAction from './TextAction';

const SectionHeader = ({
  title,
  actionLabel,
  actionIcon,
  onAction,
  actionDisabled,
}) => (
  <View style={styles.header}>
    <Text variant="section" role="heading" aria-level={2} style={styles.title}>
      {title}
    </Text>
    {Boolean(actionLabel) && (
      <TextAction
        label={actionLabel}
        icon={actionIcon}
        onPress={onAction}
        disabled={actionDisabled}
        style={styles.action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  action: { marginVertical: -spacing.sm },
});

export default SectionHeader;
