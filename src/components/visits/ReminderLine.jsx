import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { getReminderTime } from '../../utils/visits/visits';
import { IconText } from '../common';

// Up to this offset, a weekday names one day only.
const MAX_WEEKDAY_OFFSET_MIN = 5 * 24 * 60;

/** 'Reminder Tue 01:00 · 8 hours before', in timeZone or else the phone's zone. */
const ReminderLine = ({ startsAt, offsetMin, timeZone }) => {
  const { t } = useTranslation();
  const formatters = useFormatters(timeZone);
  const dueAt = getReminderTime(startsAt, offsetMin);
  const style = offsetMin <= MAX_WEEKDAY_OFFSET_MIN ? 'shortWeekday' : 'medium';
  const day = formatters.formatInstantDate(dueAt, style);
  return (
    <IconText icon="alarm-outline" variant="secondary">
      {t('visits.reminder', {
        time: `${day} ${formatters.formatInstantTime(dueAt)}`,
        offset: formatters.formatReminderOffset(offsetMin),
      })}
    </IconText>
  );
};

export default ReminderLine;
