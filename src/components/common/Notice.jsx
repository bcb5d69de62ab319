import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import TextAction from './TextAction';
import { useAnnouncement } from './useAnnouncement';
import { useHasLargeText } from './useTextScale';

const DEFAULT_ICONS = {
  error: 'alert-circle',
  warning: 'warning-outline',
  primary: 'checkmark-circle-outline',
};

const Notice = ({
  tone = 'info',
  icon = DEFAULT_ICONS[tone] ?? 'information-circle-outline',
  title,
  message,
  actionLabel,
  onAction,
  style,
  children,
}) => {
  const { tones } = useTheme();
  const hasLargeText = useHasLargeText();
  const isAlert = tone === 'error';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <View
      style={[
        styles.notice,
        !hasLargeText && styles.row,
        { backgroundColor: tones[tone].background },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={tone} />}
      <View style={[styles.content, !hasLargeText && styles.fill]}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          style={styles.content}
        >
          {Boolean(title) && (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="secondary" color={tone}>
              {message}
            </Text>
          )}
        </View>
        {children}
        {Boolean(actionLabel) && (
          <TextAction
            label={actionLabel}
            color={tone}
            isUnderlined
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  content: { gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});

export default Notice;
