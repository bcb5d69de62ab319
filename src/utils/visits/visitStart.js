/**
 * A visit's start as the coordinator enters it: `{date, time, startsAt}`, where
 * date and time are the study's wall clock and startsAt is the instant they
 * name. startsAt is null while they name none, or two with no choice made.
 */
import { i18n } from '../../i18n';
import { findInstants, toWallClock } from '../timeZones';

export const EMPTY_START = { date: '', time: '', startsAt: null };

export const listStartInstants = ({ date, time }, timeZone) =>
  date && time ? findInstants({ date, time }, timeZone) : [];

export const createStartFromWallClock = ({ date, time }, timeZone) => {
  const instants = listStartInstants({ date, time }, timeZone);
  return { date, time, startsAt: instants.length === 1 ? instants[0] : null };
};

export const createStartFromInstant = (startsAt, timeZone) => ({
  ...toWallClock(startsAt, timeZone),
  startsAt,
});

/** Returns true or the error message, as a react-hook-form rule does. */
export const validateStart = (start, timeZone) => {
  if (start.startsAt) {
    return true;
  }
  if (!start.date || !start.time) {
    return i18n.t('coordinator.start.required');
  }
  return listStartInstants(start, timeZone).length === 0
    ? i18n.t('coordinator.start.nonexistent')
    : i18n.t('coordinator.start.ambiguous');
};
