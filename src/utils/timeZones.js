/**
 * All time zone arithmetic. Every function takes its zone as a parameter,
 * because Hermes keeps the zone of process start in Date's local methods.
 *
 * An instant is a Date, epoch milliseconds or an ISO string with an offset.
 * A date is 'YYYY-MM-DD' and a time is 'HH:mm', both without a zone.
 */
import { tzOffset } from '@date-fns/tz';
import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toEpochMs = instant => new Date(instant).getTime();

export const toIsoString = instant => new Date(instant).toISOString();

/** Returns the minutes by which timeZone is ahead of UTC at instant. */
export const getUtcOffsetMin = (instant, timeZone) => {
  const offsetMin = tzOffset(timeZone, new Date(instant));
  if (Number.isNaN(offsetMin)) {
    throw new RangeError(
      `No UTC offset for timeZone=${timeZone} at instant=${instant}`,
    );
  }
  return offsetMin;
};

/** A phone with old zone data lacks newer names, such as 'Europe/Kyiv'. */
export const isKnownTimeZone = timeZone =>
  !Number.isNaN(tzOffset(timeZone, new Date(0)));

/** Returns the {date, time} of instant at a fixed UTC offset. */
export const toWallClockAtOffset = (instant, offsetMin) => {
  const isoString = toIsoString(toEpochMs(instant) + offsetMin * MINUTE_MS);
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
};

/** Returns the {date, time} of instant in timeZone. */
export const toWallClock = (instant, timeZone) =>
  toWallClockAtOffset(instant, getUtcOffsetMin(instant, timeZone));

const parseAsUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

/**
 * Returns the ISO instants at which timeZone shows wallClock, earliest first:
 * none in a DST gap, two in a DST overlap, otherwise one.
 */
export const findInstants = (wallClock, timeZone) => {
  const utcMs = parseAsUtc(wallClock);
  const offsetsMin = new Set([
    getUtcOffsetMin(utcMs - DAY_MS, timeZone),
    getUtcOffsetMin(utcMs + DAY_MS, timeZone),
  ]);
  return [...offsetsMin]
    .map(offsetMin => ({ offsetMin, epochMs: utcMs - offsetMin * MINUTE_MS }))
    .filter(
      ({ offsetMin, epochMs }) =>
        getUtcOffsetMin(epochMs, timeZone) === offsetMin,
    )
    .map(({ epochMs }) => toIsoString(epochMs))
    .sort();
};

/** Returns the first ISO instant of date in timeZone, where DST can skip 00:00. */
export const getStartOfDay = (date, timeZone) => {
  const midnightMs = parseAsUtc({ date, time: '00:00' });
  const offsetBeforeMin = getUtcOffsetMin(midnightMs - DAY_MS, timeZone);
  const [midnight] = findInstants({ date, time: '00:00' }, timeZone);
  return midnight ?? toIsoString(midnightMs - offsetBeforeMin * MINUTE_MS);
};

export const addDaysToDate = (date, dayCount) =>
  toIsoString(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);

/** Returns the calendar days from startDate to endDate; negative if endDate is earlier. */
export const countDaysBetween = (startDate, endDate) =>
  Math.round((Date.parse(endDate) - Date.parse(startDate)) / DAY_MS);

/** Formats a wall-clock value with a date-fns pattern and locale. */
export const formatWallClock = (
  { date = '2000-01-01', time = '12:00' },
  pattern,
  locale,
) => format(parseAsUtc({ date, time }), pattern, { in: utc, locale });

/** Returns 'New York' for timeZone 'America/New_York'. */
export const getZoneCity = timeZone =>
  timeZone.split('/').pop().replace(/_/g, ' ');
