import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, ProgressBar, SegmentBar, Text } from '../common';

const MAX_SEGMENT_COUNT = 16;

const ProgressCard = ({ title, completedCount, totalCount }) => {
  const { t } = useTranslation();
  const summary = t('plan.progressCount', {
    completedCount,
    count: totalCount,
  });
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="label" style={styles.text}>
          {title}
        </Text>
        <Text variant="secondary" style={styles.text}>
          {summary}
        </Text>
      </View>
      {totalCount <= MAX_SEGMENT_COUNT ? (
        <SegmentBar
          count={totalCount}
          filledCount={completedCount}
          tone="primary"
        />
      ) : (
        <ProgressBar progress={completedCount / totalCount} label={summary} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});

export default ProgressCard;
