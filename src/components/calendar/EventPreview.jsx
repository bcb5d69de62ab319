import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import {
  buildEventContent,
  getDetailLines,
} from '../../services/calendar/eventContent';
import { radii, spacing, useTheme } from '../../theme';
import { isVisitUpcoming } from '../../utils/visits/visits';
import { Card, IconText, SectionHeader, Stack, Text } from '../common';

/** Shows what other people who see the calendar can read about the next visit. */
const EventPreview = ({ visits, showDetails }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { userId } = useAccount();
  const { language, formatDateAndTime } = useFormatters();
  const now = useNow();
  const visit = visits.find(candidate => isVisitUpcoming(candidate, now));
  if (!visit) {
    return null;
  }
  const event = buildEventContent(visit, { userId, showDetails, language });
  return (
    <>
      <SectionHeader title={t('calendar.previewTitle')} />
      <Card style={styles.card}>
        <View style={[styles.bar, { backgroundColor: colors.primary }]} />
        <Stack gap="xs" style={styles.text}>
          <Text variant="rowTitle">{event.title}</Text>
          <IconText icon="time-outline">
            {formatDateAndTime(event.startsAt)}
          </IconText>
          {Boolean(event.location) && (
            <IconText icon="location-outline">{event.location}</IconText>
          )}
          {showDetails && (
            <IconText icon="reader-outline">
              {getDetailLines(visit).join('\n')}
            </IconText>
          )}
        </Stack>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  bar: { width: spacing.xs, borderRadius: radii.full },
  text: { flex: 1 },
});

export default EventPreview;
