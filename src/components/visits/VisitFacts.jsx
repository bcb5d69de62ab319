import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getVisitEnd } from '../../utils/visits/visits';
import { CardGroup, ListRow } from '../common';

const VisitFacts = ({ visit }) => {
  const { t } = useTranslation();
  const {
    appendStudyTime,
    formatDuration,
    formatInstantDate,
    formatInstantTime,
  } = useFormatters();
  const { openMap } = useOpenLink();

  const formatClockTime = instant =>
    appendStudyTime(formatInstantTime(instant), instant, visit.studyTimezone);

  return (
    <CardGroup>
      <ListRow
        icon="calendar-outline"
        tone="primary"
        title={formatInstantDate(visit.startsAt, 'full')}
        subtitle={formatClockTime(visit.startsAt)}
      />
      <ListRow
        icon="hourglass-outline"
        tone="info"
        title={t('visits.duration', {
          duration: formatDuration(visit.durationMin),
        })}
        subtitle={t('visits.endsAt', {
          time: formatClockTime(getVisitEnd(visit)),
        })}
      />
      {visit.location !== '' && (
        <ListRow
          icon="location-outline"
          tone="accent"
          title={visit.location}
          subtitle={t('visits.openMap')}
          onPress={() => openMap(visit.location)}
        />
      )}
    </CardGroup>
  );
};

export default VisitFacts;
