import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { hasUsableData } from '../../utils/queryState';
import { getVisitDisplayStatus, hasVisitEnded } from '../../utils/visits';
import { Button, CardGroup, ListRow, SectionHeader, Text } from '../common';
import QueryPlaceholder from '../query/QueryPlaceholder';
import ReplyLine from '../studies/ReplyLine';
import VisitStatusChip from '../visits/VisitStatusChip';

const VisitRow = ({ visit, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatInstantTime, getDate } = useFormatters(
    visit.studyTimezone,
  );
  const subtitle = t('time.dateAndTime', {
    date: formatDay(getDate(visit.startsAt), now),
    time: formatInstantTime(visit.startsAt),
  });
  const status = t(`visits.status.${getVisitDisplayStatus(visit, now)}`);

  return (
    <ListRow
      title={visit.title}
      subtitle={subtitle}
      label={[visit.title, subtitle, status].join(', ')}
      trailing={<VisitStatusChip visit={visit} now={now} />}
      onPress={() =>
        navigation.navigate('VisitEditor', {
          studyId: visit.studyId,
          visitId: visit.id,
        })
      }
    >
      <ReplyLine visit={visit} now={now} />
    </ListRow>
  );
};

const VisitSection = ({ title, visits, now }) =>
  visits.length > 0 && (
    <>
      <SectionHeader title={title} />
      <CardGroup>
        {visits.map(visit => (
          <VisitRow key={visit.id} visit={visit} now={now} />
        ))}
      </CardGroup>
    </>
  );

/** @param props.query The enrolment's useVisits query, latest first. */
const EnrolmentVisits = ({ query, timeZone, now }) => {
  const { t } = useTranslation();
  const { formatZoneName } = useFormatters();

  if (!hasUsableData(query)) {
    return <QueryPlaceholder query={query} rowCount={2} />;
  }
  const visits = query.data;
  return (
    <>
      <VisitSection
        title={t('coordinator.visits.upcoming.label')}
        visits={visits.filter(visit => !hasVisitEnded(visit, now)).reverse()}
        now={now}
      />
      <VisitSection
        title={t('coordinator.visits.earlier.label')}
        visits={visits.filter(visit => hasVisitEnded(visit, now))}
        now={now}
      />
      {query.hasNextPage && (
        <Button
          variant="outline"
          label={t('coordinator.picker.more')}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <Text variant="secondary" align="center">
        {visits.length === 0
          ? t('coordinator.participant.noVisits')
          : t('coordinator.participant.zoneNote', {
              zone: formatZoneName(timeZone),
            })}
      </Text>
    </>
  );
};

export default EnrolmentVisits;
