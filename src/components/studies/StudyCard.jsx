import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useStudySummary } from '../../hooks/useStudies';
import { spacing } from '../../theme';
import { ListCard, StatusChip } from '../common';

const StudyCard = ({ study, onPress }) => {
  const { t } = useTranslation();
  const { formatZoneName, getDate } = useFormatters(study.timezone);
  const { data: summary } = useStudySummary(study.id, getDate(useNow()));

  return (
    <ListCard
      icon="flask-outline"
      title={study.name}
      subtitle={[study.sponsorRef, formatZoneName(study.timezone)]
        .filter(Boolean)
        .join(' · ')}
      onPress={onPress}
    >
      {summary && (
        <View style={styles.chips}>
          <StatusChip
            tone={summary.todayVisitCount > 0 ? 'primary' : 'neutral'}
            label={t('coordinator.study.visitsToday', {
              count: summary.todayVisitCount,
            })}
          />
          <StatusChip
            tone="neutral"
            label={t('coordinator.study.activeCount', {
              count: summary.activeCount,
            })}
          />
        </View>
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});

export default StudyCard;
