import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEntryTimeFormatter } from '../../hooks/diary/useEntryTimeFormatter';
import { spacing } from '../../theme';
import { describeSeverityOrDose } from '../../utils/diary/entries';
import { Card, IconText, Text } from '../common';
import { ENTRY_APPEARANCE } from './entryAppearance';

/** A whole entry in large text, to be read at arm's length. */
const EntrySummary = ({ entry }) => {
  const { t } = useTranslation();
  const formatEntryTime = useEntryTimeFormatter();
  const { icon, tone } = ENTRY_APPEARANCE[entry.type];
  const severityOrDose = describeSeverityOrDose(entry, t);

  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" color="textSecondary" style={styles.time}>
          {formatEntryTime(entry)}
        </Text>
        <IconText icon={icon} variant="label" color={tone}>
          {t(`diary.types.${entry.type}`)}
        </IconText>
      </View>
      <Text variant="shareTitle">{entry.title}</Text>
      {severityOrDose !== null && (
        <Text variant="shareBody">{severityOrDose}</Text>
      )}
      {entry.body !== '' && (
        <Text variant="shareBody" color="textSecondary">
          {entry.body}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  time: { flexShrink: 1 },
});

export default EntrySummary;
