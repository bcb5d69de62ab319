import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import {
  MAX_SEVERITY,
  describeSeverityOrDose,
  getEntryWallClock,
} from '../../utils/diary/entries';
import { Card, IconTile, SegmentBar, Text, useHasLargeText } from '../common';
import { ENTRY_APPEARANCE } from './entryAppearance';

const BODY_PREVIEW_LENGTH = 200;

const SeverityLine = ({ severity }) => {
  const { t } = useTranslation();
  const name = t(`diary.severity.names.${severity}`);
  return (
    <View style={styles.line}>
      <SegmentBar
        count={MAX_SEVERITY}
        filledCount={severity}
        tone="warning"
        style={styles.severityBar}
      />
      <Text variant="secondary" style={styles.shrink}>
        {t('diary.severity.short', { severity, name })}
      </Text>
    </View>
  );
};

const EntryCard = ({ entry, onPress }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const hasLargeText = useHasLargeText();
  const time = formatTime(getEntryWallClock(entry).time);
  const bodyPreview = entry.body.slice(0, BODY_PREVIEW_LENGTH);
  const label = [
    entry.title,
    t(`diary.types.${entry.type}`),
    time,
    describeSeverityOrDose(entry, t),
    bodyPreview,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card onPress={onPress} label={label} style={styles.card}>
      {!hasLargeText && <IconTile {...ENTRY_APPEARANCE[entry.type]} />}
      <View style={styles.text}>
        <View style={!hasLargeText && styles.heading}>
          <Text variant="rowTitle" style={styles.shrink}>
            {entry.title}
          </Text>
          <Text variant="secondary">{time}</Text>
        </View>
        {entry.severity !== null && <SeverityLine severity={entry.severity} />}
        {entry.dose !== null && <Text variant="secondary">{entry.dose}</Text>}
        {entry.body !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {bodyPreview}
          </Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  severityBar: { width: 84, marginVertical: spacing.xs },
  shrink: { flexShrink: 1 },
});

export default EntryCard;
