import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasSeveralStudies } from '../../hooks/studies/useStudyLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { getDueInstructions, hasVisitStarted } from '../../utils/visits/visits';
import {
  HeroCard,
  HeroPanel,
  Icon,
  IconText,
  Stack,
  StatusChip,
  Text,
  useHasLargeText,
} from '../common';
import VisitStatusChip from '../visits/VisitStatusChip';

const InstructionPanel = ({ visit, now }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const dueInstructions = getDueInstructions(visit, now);
  const isDue = dueInstructions.length > 0;
  const shownInstructions = isDue ? dueInstructions : [visit.instructions[0]];
  return (
    <HeroPanel style={styles.panel}>
      {!hasLargeText && <Icon name="alarm-outline" color="onGradient" />}
      <View style={styles.panelText}>
        {isDue && <StatusChip tone="warning" label={t('plan.dueNow')} />}
        {shownInstructions.map(({ id, text }) => (
          <Text key={id} variant="bodyStrong" color="onGradient">
            {text}
          </Text>
        ))}
        <Text variant="secondary" color="onGradient">
          {t('visits.instructionCount', { count: visit.instructions.length })}
        </Text>
      </View>
      {!hasLargeText && <Icon name="chevron-forward" color="onGradient" />}
    </HeroPanel>
  );
};

const NextVisitCard = ({ visit, now, onPress }) => {
  const { t } = useTranslation();
  const { appendStudyTime, formatDateAndTime, formatDayDistance } =
    useFormatters();
  const hasSeveralStudies = useHasSeveralStudies();
  const { startsAt, studyTimezone } = visit;

  return (
    <HeroCard onPress={onPress}>
      <View style={styles.heading}>
        <Text variant="label" color="onGradient" style={styles.eyebrow}>
          {hasVisitStarted(visit, now)
            ? t('plan.happeningNow')
            : t('plan.nextVisit', { when: formatDayDistance(startsAt, now) })}
        </Text>
        <VisitStatusChip visit={visit} now={now} tone="onHero" />
      </View>
      <Text variant="headline" color="onGradient">
        {visit.title}
      </Text>
      <Stack gap="xs">
        <IconText icon="time-outline" variant="body" color="onGradient">
          {appendStudyTime(
            formatDateAndTime(startsAt),
            startsAt,
            studyTimezone,
          )}
        </IconText>
        {visit.location !== '' && (
          <IconText icon="location-outline" variant="body" color="onGradient">
            {visit.location}
          </IconText>
        )}
        {hasSeveralStudies && (
          <IconText icon="flask-outline" variant="body" color="onGradient">
            {visit.studyName}
          </IconText>
        )}
      </Stack>
      {visit.instructions.length > 0 && (
        <InstructionPanel visit={visit} now={now} />
      )}
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  eyebrow: { flexShrink: 1 },
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  panelText: { flex: 1, gap: 2 },
});

export default NextVisitCard;
