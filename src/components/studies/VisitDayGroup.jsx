import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getVisitDisplayStatus } from '../../utils/visits';
import { CardGroup, ListRow, SectionHeader, Stack, Text } from '../common';
import VisitStatusChip from '../visits/VisitStatusChip';
import ReplyLine from './ReplyLine';

const VisitRow = ({ visit, now, onPress }) => {
  const { t } = useTranslation();
  const { formatInstantTime, is24Hour } = useFormatters(visit.studyTimezone);
  const time = formatInstantTime(visit.startsAt);
  const title = visit.participantName ?? visit.participantNumber;
  const subtitle = [
    visit.participantName && visit.participantNumber,
    visit.title,
  ]
    .filter(Boolean)
    .join(' · ');
  const status = t(`visits.status.${getVisitDisplayStatus(visit, now)}`);

  return (
    <ListRow
      label={[time, title, subtitle, status].join(', ')}
      leading={
        <Text
          variant="rowTitle"
          style={is24Hour ? styles.time : styles.timeWithPeriod}
        >
          {time}
        </Text>
      }
      title={title}
      subtitle={subtitle}
      trailing={<VisitStatusChip visit={visit} now={now} />}
      onPress={onPress}
    >
      <ReplyLine visit={visit} now={now} />
    </ListRow>
  );
};

/** One day's heading and visits, in the study's zone. */
const VisitDayGroup = ({ date, visits, timeZone, now, onOpenVisit }) => (
  <Stack>
    <SectionHeader title={useFormatters(timeZone).formatDay(date, now)} />
    <CardGroup>
      {visits.map(visit => (
        <VisitRow
          key={visit.id}
          visit={visit}
          now={now}
          onPress={() => onOpenVisit(visit)}
        />
      ))}
    </CardGroup>
  </Stack>
);

const styles = StyleSheet.create({
  time: { minWidth: 48 },
  timeWithPeriod: { minWidth: 76 },
});

export default VisitDayGroup;
