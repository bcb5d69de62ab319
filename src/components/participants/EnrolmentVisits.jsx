import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { hasUsableData } from '../../utils/queryState';
import { hasVisitEnded } from '../../utils/visits/visits';
import { Button, CardGroup, SectionHeader, Text } from '../common';
import QueryPlaceholder from '../query/QueryPlaceholder';
import VisitRow from '../studies/VisitRow';

const VisitSection = ({ title, visits, timeZone, now }) => {
  const { t } = useTranslation();
  const { formatDay, formatInstantTime, getDate } = useFormatters(timeZone);

  const formatStart = ({ startsAt }) =>
    t('time.dateAndTime', {
      date: formatDay(getDate(startsAt), now),
      time: formatInstantTime(startsAt),
    });

  return (
    visits.length > 0 && (
      <>
        <SectionHeader title={title} />
        <CardGroup>
          {visits.map(visit => (
            <VisitRow
              key={visit.id}
              visit={visit}
              now={now}
              title={visit.title}
              subtitle={formatStart(visit)}
            />
          ))}
        </CardGroup>
      </>
    )
  );
};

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
        timeZone={timeZone}
        now={now}
      />
      <VisitSection
        title={t('coordinator.visits.earlier.label')}
        visits={visits.filter(visit => hasVisitEnded(visit, now))}
        timeZone={timeZone}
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
