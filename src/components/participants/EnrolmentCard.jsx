import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { describeCodeExpiry } from '../../utils/enrolments';
import { countDaysBetween } from '../../utils/timeZones';
import { StatusChip } from '../common';
import ParticipantCard from './ParticipantCard';

const TONES_BY_STATUS = {
  active: 'primary',
  invited: 'warning',
  withdrawn: 'neutral',
};

const describeEnrolment = (enrolment, { t, formatters, now }) => {
  const { formatDayDistance, formatInstantDate, getDate } = formatters;
  const { status, nextVisitAt, codeExpiresAt, withdrawnAt } = enrolment;
  if (status === 'invited') {
    return describeCodeExpiry(codeExpiresAt, now, formatters);
  }
  if (status === 'withdrawn') {
    return t('coordinator.participants.left', {
      date: formatInstantDate(withdrawnAt, 'dayMonth'),
    });
  }
  if (!nextVisitAt) {
    return t('coordinator.participants.noVisit');
  }
  const isNear = countDaysBetween(getDate(now), getDate(nextVisitAt)) <= 1;
  return t('coordinator.participants.nextVisit', {
    date: isNear
      ? formatDayDistance(nextVisitAt, now)
      : formatInstantDate(nextVisitAt, 'dayMonth'),
  });
};

/** A ParticipantCard with the enrolment's status and what comes next. */
const EnrolmentCard = ({ enrolment, timeZone, now, onPress }) => {
  const { t } = useTranslation();
  const formatters = useFormatters(timeZone);
  const { displayName, participantNumber, status } = enrolment;
  const detail = describeEnrolment(enrolment, { t, formatters, now });
  const statusLabel = t(`coordinator.participants.status.${status}`);

  return (
    <ParticipantCard
      name={displayName}
      number={participantNumber}
      status={status}
      detail={detail}
      label={[displayName, participantNumber, statusLabel, detail]
        .filter(Boolean)
        .join(', ')}
      trailing={
        <StatusChip label={statusLabel} tone={TONES_BY_STATUS[status]} />
      }
      onPress={onPress}
    />
  );
};

export default EnrolmentCard;
