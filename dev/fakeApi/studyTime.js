import { findInstants, toWallClock } from '../../src/utils/timeZones';

export const getStudyDate = (study, instant) =>
  toWallClock(instant, study.timezone).date;

/** Returns the ISO instant of a clock time, or null when it does not exist or repeats. */
export const resolveStudyTime = (study, date, time) => {
  const instants = findInstants({ date, time }, study.timezone);
  return instants.length === 1 ? instants[0] : null;
};
