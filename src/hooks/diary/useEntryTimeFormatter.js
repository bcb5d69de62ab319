import { useTranslation } from 'react-i18next';

import { getEntryWallClock } from '../../utils/diary/entries';
import { useFormatters } from '../useFormatters';

/** Returns a function from an entry to 'Mon 8 March, 08:10', with its year if not this one. */
export const useEntryTimeFormatter = () => {
  const { t } = useTranslation();
  const { formatDate, formatTime, getDate } = useFormatters();

  return entry => {
    const { date, time } = getEntryWallClock(entry);
    const isCurrentYear = date.slice(0, 4) === getDate(Date.now()).slice(0, 4);
    return t('time.dateAndTime', {
      date: formatDate(date, isCurrentYear ? 'medium' : 'mediumWithYear'),
      time: formatTime(time),
    });
  };
};
