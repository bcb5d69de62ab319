import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import { useHasLargeText } from './useTextScale';

const Illustration = ({ icon, badgeIcon, tone }) => {
  const { colors, tones } = useTheme();
  const tileColors = {
    backgroundColor: colors.surface,
    boxShadow: `0 8px 18px -6px ${colors.shadow}`,
  };
  const badgeColors = {
    backgroundColor: tones.warning.background,
    borderColor: colors.background,
  };
  return (
    <View
      style={[
        styles.centered,
        styles.circle,
        { backgroundColor: tones[tone].background },
      ]}
    >
      <View style={[styles.centered, styles.tile, tileColors]}>
        <Icon name={icon} size={46} color={tone} />
      </View>
      {badgeIcon && (
        <View style={[styles.centered, styles.badge, badgeColors]}>
          <Icon name={badgeIcon} size={22} color="warning" />
        </View>
      )}
    </View>
  );
};

const EmptyState = ({
  icon,
  badgeIcon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  actionDisabled,
  children,
}) => {
  const hasLargeText = useHasLargeText();
  return (
    <View
      style={[styles.centered, styles.container, hasLargeText && styles.dense]}
    >
      {!hasLargeText && (
        <Illustration icon={icon} badgeIcon={badgeIcon} tone={tone} />
      )}
      <Text variant="headline" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Button
          label={actionLabel}
          onPress={onAction}
          disabled={actionDisabled}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  container: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 32,
  },
  dense: { paddingHorizontal: 0, paddingVertical: spacing.lg },
  circle: {
    width: 168,
    height: 168,
    marginBottom: spacing.md,
    borderRadius: radii.full,
  },
  tile: {
    width: 92,
    height: 92,
    borderRadius: 26,
    transform: [{ rotate: '-6deg' }],
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 12,
    width: 46,
    height: 46,
    borderRadius: radii.full,
    borderWidth: 3,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
});

export default EmptyState;
