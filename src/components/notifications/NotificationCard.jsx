import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasSeveralStudies } from '../../hooks/studies/useStudyLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing, useTheme } from '../../theme';
import {
  getNotificationText,
  isNotificationOutdated,
} from '../../utils/notificationText';
import { Card, IconText, IconTile, Text, useIsCompact } from '../common';

const TILES_BY_KIND = {
  new_appointment: { icon: 'calendar-outline', tone: 'primary' },
  appointment_change: { icon: 'swap-horizontal-outline', tone: 'warning' },
  instruction: { icon: 'list-outline', tone: 'info' },
  reminder: { icon: 'alarm-outline', tone: 'accent' },
  document: { icon: 'document-text-outline', tone: 'info' },
};

const TILES_BY_EVENT = {
  cancelled: { icon: 'close-circle-outline', tone: 'error' },
  voided: { icon: 'alert-circle-outline', tone: 'error' },
  redacted: { icon: 'remove-circle-outline', tone: 'neutral' },
};

/** @param [props.visit] The current state of the notification's visit. */
const NotificationCard = ({ notification, visit, now, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const isCompact = useIsCompact();
  const hasSeveralStudies = useHasSeveralStudies();

  const { kind, details, createdAt, readAt } = notification;
  const { title, body } = getNotificationText(notification, formatters);
  const isUnread = readAt === null;
  const outdatedText =
    visit &&
    isNotificationOutdated(notification, visit) &&
    t('notifications.outdated');
  const caption = [
    formatters.formatAge(createdAt, now),
    hasSeveralStudies && details.studyName,
  ]
    .filter(Boolean)
    .join(' · ');
  const label = [
    isUnread && t('notifications.unread'),
    title,
    body,
    outdatedText,
    caption,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card onPress={onPress} label={label}>
      <View style={styles.row}>
        {!isCompact && (
          <IconTile
            {...(TILES_BY_EVENT[details.event] ?? TILES_BY_KIND[kind])}
          />
        )}
        <View style={styles.text}>
          <Text variant={isUnread ? 'rowTitle' : 'body'}>{title}</Text>
          <Text variant="secondary" color={isUnread ? 'text' : 'textSecondary'}>
            {body}
          </Text>
          {outdatedText && (
            <IconText
              icon="alert-circle-outline"
              variant="label"
              color="warning"
            >
              {outdatedText}
            </IconText>
          )}
          <Text variant="secondary">{caption}</Text>
        </View>
        {isUnread && (
          <View
            style={[styles.unreadDot, { backgroundColor: colors.primary }]}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.full },
});

export default NotificationCard;
