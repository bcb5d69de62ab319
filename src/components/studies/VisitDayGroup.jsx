import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { CardGroup, SectionHeader, Stack, Text } from '../common';
import VisitRow from './VisitRow';

/** One day's heading and visits, in the study's zone. */
const VisitDayGroup = ({ date, visits, timeZone, now }) => {
  const { formatDay, formatInstantTime, is24Hour } = useFormatters(timeZone);

  const renderVisit = visit => {
    const { participantName, participantNumber } = visit;
    const time = formatInstantTime(visit.startsAt);
    return (
      <VisitRow
        key={visit.id}
        visit={visit}
        now={now}
        leadingText={time}
        leading={
          <Text
            variant="rowTitle"
            style={is24Hour ? styles.time : styles.timeWithPeriod}
          >
            {time}
          </Text>
        }
        title={participantName ?? participantNumber}
        subtitle={
          participantName
            ? `${participantNumber} · ${visit.title}`
            : visit.title
        }
      />
    );
  };

  return (
    <Stack>
      <SectionHeader title={formatDay(date, now)} />
      <CardGroup>{visits.map(renderVisit)}</CardGroup>
    </Stack>
  );
};

const styles = StyleSheet.create({
  time: { minWidth: 48 },
  timeWithPeriod: { minWidth: 76 },
});

export default VisitDayGroup;
