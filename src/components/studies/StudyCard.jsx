import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStudySummary } from '../../hooks/studies/useStudies';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { HeroCard, HeroPanel, Icon, IconText, Text } from '../common';

const StudyCard = ({ study, onPress }) => {
  const { t } = useTranslation();
  const { formatZoneName, getDate } = useFormatters(study.timezone);
  const { data: summary } = useStudySummary(study.id, getDate(useNow()));
  const detail = [study.sponsorRef, formatZoneName(study.timezone)]
    .filter(Boolean)
    .join(' · ');
  const visitsText =
    summary &&
    t('coordinator.study.visitsToday', { count: summary.todayVisitCount });
  const activeText =
    summary &&
    t('coordinator.study.activeCount', { count: summary.activeCount });

  return (
    <HeroCard
      label={[study.name, detail, visitsText, activeText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="label" color="onGradient">
            {detail}
          </Text>
          <Text variant="headline" color="onGradient">
            {study.name}
          </Text>
        </View>
        <Icon name="chevron-forward" color="onGradient" />
      </View>
      {summary && (
        <HeroPanel style={styles.counts}>
          <IconText icon="calendar-outline" variant="label" color="onGradient">
            {visitsText}
          </IconText>
          <IconText icon="people-outline" variant="label" color="onGradient">
            {activeText}
          </IconText>
        </HeroPanel>
      )}
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  titles: { flex: 1, gap: spacing.xs },
  counts: { gap: spacing.sm },
});

export default StudyCard;
