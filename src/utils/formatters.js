import { i18n } from '../i18n';
import { getDatePatterns } from './datePatterns';
import {
  MINUTE_MS,
  countDaysBetween,
  formatWallClock,
  getUtcOffsetMin,
  getZoneCity,
  isKnownTimeZone,
  toEpochMs,
  toWallClock,
} from './timeZones';

const MINUTES_PER_DAY = 24 * 60;
const DAY_NAME_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const INLINE_DAY_NAME_KEYS = {
  '-1': 'inlineYesterday',
  0: 'inlineToday',
  1: 'inlineTomorrow',
};

/**
 * Returns the date and time formatters for a result of readLocaleSettings.
 * A `date` or `time` parameter is a wall-clock string; an `instant` is shown
 * in settings.timeZone. `style` is a key of the patterns in datePatterns.js.
 */
export const createFormatters = settings => {
  const { language, timeZone, is24Hour } = settings;
  const { locale, patterns } = getDatePatterns(settings);
  const t = i18n.getFixedT(language, 'translation', 'time');

  const getDate = instant => toWallClock(instant, timeZone).date;

  const formatDate = (date, style = 'medium') =>
    formatWallClock({ date }, patterns[style], locale);

  const formatTime = time =>
    formatWallClock({ time }, is24Hour ? 'HH:mm' : 'h:mm a', locale);

  const formatInstantDate = (instant, style) =>
    formatDate(getDate(instant), style);

  const formatInstantTime = instant =>
    formatTime(toWallClock(instant, timeZone).time);

  /** 'Tue 9 March, 09:00' */
  const formatDateAndTime = (instant, style) =>
    t('dateAndTime', {
      date: formatInstantDate(instant, style),
      time: formatInstantTime(instant),
    });

  const joinWithTime = (dateText, instant) => {
    const time = formatInstantTime(instant);
    // Spanish uses a singular article before the hour 1.
    const context = /^0?1:/.test(time) ? 'firstHour' : undefined;
    return t('dateAtTime', { date: dateText, time, context });
  };

  /** 'Tue 9 March at 09:00' */
  const formatDateAtTime = (instant, style) =>
    joinWithTime(formatInstantDate(instant, style), instant);

  /** 'Today', 'Tomorrow', 'Yesterday' or the date, with its year if not now's. */
  const formatDay = (date, now) => {
    const today = getDate(now);
    const key = DAY_NAME_KEYS[countDaysBetween(today, date)];
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return key
      ? t(key)
      : formatDate(date, isCurrentYear ? 'medium' : 'mediumWithYear');
  };

  /** 'today', 'tomorrow', 'in 12 days' or '3 days ago' */
  const formatDayDistance = (instant, now) => {
    const dayCount = countDaysBetween(getDate(now), getDate(instant));
    const key =
      INLINE_DAY_NAME_KEYS[dayCount] ?? (dayCount > 0 ? 'inDays' : 'daysAgo');
    return t(key, { count: Math.abs(dayCount) });
  };

  /** 'today at 08:12' or '23 February at 08:12' */
  const formatRecentInstant = (instant, now) => {
    const key =
      INLINE_DAY_NAME_KEYS[countDaysBetween(getDate(now), getDate(instant))];
    const dateText = key ? t(key) : formatInstantDate(instant, 'dayMonth');
    return joinWithTime(dateText, instant);
  };

  /** '45 minutes', '1 hour 30 minutes' or '2 days' */
  const formatDuration = durationMin =>
    [
      ['days', Math.floor(durationMin / MINUTES_PER_DAY)],
      ['hours', Math.floor((durationMin % MINUTES_PER_DAY) / 60)],
      ['minutes', durationMin % 60],
    ]
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => t(unit, { count }))
      .join(' ');

  /** '8 hours before' or 'when the visit starts' */
  const formatReminderOffset = offsetMin =>
    offsetMin === 0
      ? t('atStart')
      : t('before', { duration: formatDuration(offsetMin) });

  /** 'Just now', '20 minutes ago', '2 hours ago', or the day and time if not today. */
  const formatAge = (instant, now) => {
    const date = getDate(instant);
    if (date < getDate(now)) {
      return joinWithTime(formatDay(date, now), instant);
    }
    const ageMin = Math.floor(
      (toEpochMs(now) - toEpochMs(instant)) / MINUTE_MS,
    );
    const roundedAgeMin = ageMin < 60 ? ageMin : ageMin - (ageMin % 60);
    return ageMin < 1
      ? t('justNow')
      : t('ago', { duration: formatDuration(roundedAgeMin) });
  };

  /** 'Berlin time' */
  const formatZoneName = zone => t('zoneName', { city: getZoneCity(zone) });

  /**
   * Appends '(10:00 Berlin time)' to localText when the offset of studyTimeZone
   * differs at instant, with the study's date when that differs too.
   */
  const appendStudyTime = (localText, instant, studyTimeZone) => {
    if (
      !isKnownTimeZone(studyTimeZone) ||
      getUtcOffsetMin(instant, studyTimeZone) ===
        getUtcOffsetMin(instant, timeZone)
    ) {
      return localText;
    }
    const { date, time } = toWallClock(instant, studyTimeZone);
    const study =
      date === getDate(instant)
        ? formatTime(time)
        : t('dateAndTime', { date: formatDate(date), time: formatTime(time) });
    const zone = formatZoneName(studyTimeZone);
    return t('withStudyTime', { local: localText, study, zone });
  };

  return {
    ...settings,
    getDate,
    formatDate,
    formatTime,
    formatInstantDate,
    formatInstantTime,
    formatDateAndTime,
    formatDateAtTime,
    formatDay,
    formatDayDistance,
    formatRecentInstant,
    formatDuration,
    formatReminderOffset,
    formatAge,
    formatZoneName,
    appendStudyTime,
  };
};
