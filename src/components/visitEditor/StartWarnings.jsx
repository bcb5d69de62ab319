import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useOverlappingVisits } from '../../hooks/visits/useVisits';
import { toEpochMs } from '../../utils/timeZones';
import { hasVisitStarted, isVisitOpen } from '../../utils/visits/visits';
import { Notice } from '../common';

/** Warns, without blocking the save, of a new start in the past and of overlapping visits. */
const StartWarnings = ({ visit, edits, timeZone }) => {
  const { t } = useTranslation();
  const { formatDateAndTime, formatDuration } = useFormatters(timeZone);
  const now = useNow();
  const draft = { ...visit, ...edits };
  const overlappingVisits = useOverlappingVisits(draft);

  if (!draft.startsAt || !isVisitOpen(draft)) {
    return null;
  }
  const isNewStart = toEpochMs(draft.startsAt) !== toEpochMs(visit.startsAt);
  const describeVisit = ({ title, startsAt, durationMin }) =>
    [title, formatDateAndTime(startsAt), formatDuration(durationMin)].join(
      ' · ',
    );

  return (
    <>
      {isNewStart && hasVisitStarted(draft, now) && (
        <Notice
          tone="warning"
          title={t('coordinator.visit.pastTitle')}
          message={t('coordinator.visit.pastMessage')}
        />
      )}
      {overlappingVisits.length > 0 && (
        <Notice
          tone="warning"
          title={t('coordinator.visit.overlap', {
            count: overlappingVisits.length,
          })}
          message={overlappingVisits.map(describeVisit).join('\n')}
        />
      )}
    </>
  );
};

export default StartWarnings;
