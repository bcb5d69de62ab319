import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActionItems } from '../../hooks/actionItems/useActionItems';
import { useStudySummary } from '../../hooks/studies/useStudies';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { HeroCard, HeroPanel, Text, useHasLargeText } from '../common';

const HeroCount = ({ count, label }) => (
  <View
    accessible
    style={useHasLargeText() ? styles.inlineCount : styles.count}
  >
    <Text variant="headline" color="onGradient">
      {count ?? '–'}
    </Text>
    <Text variant="chip" color="onGradient" style={styles.label}>
      {label}
    </Text>
  </View>
);

const StudyHero = ({ study, today }) => {
  const { t } = useTranslation();
  const { formatDate, formatZoneName } = useFormatters();
  const { data: actionItems } = useActionItems(study.id);
  const { data: summary } = useStudySummary(study.id, today);

  return (
    <HeroCard>
      <View style={styles.heading}>
        <Text variant="label" color="onGradient">
          {formatDate(today, 'long')} · {formatZoneName(study.timezone)}
        </Text>
        <Text variant="headline" color="onGradient">
          {summary
            ? t('coordinator.study.visitsToday', {
                count: summary.todayVisitCount,
              })
            : t('common.today')}
        </Text>
      </View>
      <HeroPanel style={!useHasLargeText() && styles.counts}>
        <HeroCount
          count={summary?.activeCount}
          label={t('coordinator.participants.filter.active')}
        />
        <HeroCount
          count={summary?.invitedCount}
          label={t('coordinator.participants.filter.invited')}
        />
        <HeroCount
          count={actionItems?.totalCount}
          label={t('protocol.actions.count')}
        />
      </HeroPanel>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
  inlineCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});

export default StudyHero;
