import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasSeveralStudies } from '../../hooks/studies/useStudyLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { getDueInstructions, isVisitUpcoming } from '../../utils/visits/visits';
import { Card, Icon, Notice, Text, useIsCompact } from '../common';
import VisitStatusChip from '../visits/VisitStatusChip';
import DateTile from './DateTile';

const useStartText = ({ startsAt, studyTimezone }, now, hasDateTile) => {
  const formatters = useFormatters();
  const getYear = instant => formatters.getDate(instant).slice(0, 4);
  const currentYearStyle = hasDateTile ? 'shortWeekday' : 'medium';
  const style =
    getYear(startsAt) === getYear(now) ? currentYearStyle : 'mediumWithYear';
  const localText = formatters.formatDateAndTime(startsAt, style);
  return formatters.appendStudyTime(localText, startsAt, studyTimezone);
};

const VisitCard = ({ visit, now, onPress }) => {
  const { t } = useTranslation();
  const hasDateTile = !useIsCompact();
  const hasSeveralStudies = useHasSeveralStudies();
  const startText = useStartText(visit, now, hasDateTile);
  const dueInstructions = getDueInstructions(visit, now);
  const instructionCount =
    visit.status === 'cancelled' ? 0 : visit.instructions.length;

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        {hasDateTile && (
          <DateTile
            instant={visit.startsAt}
            tone={isVisitUpcoming(visit, now) ? 'primary' : 'neutral'}
          />
        )}
        <View style={styles.text}>
          <Text variant="rowTitle">{visit.title}</Text>
          <Text variant="secondary">{startText}</Text>
          <Text variant="secondary">{visit.location}</Text>
          {hasSeveralStudies && (
            <Text variant="secondary">{visit.studyName}</Text>
          )}
          <View style={styles.status}>
            <VisitStatusChip visit={visit} now={now} />
            {instructionCount > 0 && (
              <Text variant="secondary">
                {t('visits.instructionCount', { count: instructionCount })}
              </Text>
            )}
          </View>
        </View>
        <Icon name="chevron-forward" color="textSecondary" />
      </View>
      {dueInstructions.length > 0 && (
        <Notice
          tone="warning"
          icon="alarm-outline"
          title={t('plan.dueNow')}
          message={dueInstructions.map(({ text }) => text).join('\n')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});

export default VisitCard;
