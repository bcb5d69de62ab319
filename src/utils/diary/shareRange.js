import { addDaysToDate } from '../timeZones';

const UNATTENDED_STATUSES = ['cancelled', 'missed'];

/**
 * Returns the date of the latest attended visit before today, or null. Today's
 * visit does not count, because it is the one at which the diary is shown.
 *
 * @param {function} getDate Returns the local date of an instant.
 */
export const findLastVisitDate = ({ visits, today, getDate }) =>
  visits
    .filter(visit => !UNATTENDED_STATUSES.includes(visit.status))
    .map(visit => getDate(visit.startsAt))
    .filter(date => date < today)
    .sort()
    .pop() ?? null;

const getMonthStart = date => `${date.slice(0, 7)}-01`;

const getMonthRange = date => {
  const startDate = getMonthStart(date);
  const nextMonthStart = getMonthStart(addDaysToDate(startDate, 31));
  return { startDate, endDate: addDaysToDate(nextMonthStart, -1) };
};

/**
 * Returns the inclusive {startDate, endDate} of each preset. `firstDate` and
 * `lastDate` bound the diary; after westward travel, lastDate can follow today.
 */
export const getPresetRanges = ({
  today,
  lastVisitDate,
  firstDate,
  lastDate,
}) => {
  const all = {
    startDate: firstDate && firstDate < today ? firstDate : today,
    endDate: lastDate && lastDate > today ? lastDate : today,
  };
  return {
    sinceLastVisit: { ...all, startDate: lastVisitDate ?? all.startDate },
    thisMonth: getMonthRange(today),
    all,
  };
};

/** Sets the start of range, and moves its end if that would be earlier. */
export const setRangeStart = ({ endDate }, startDate) => ({
  startDate,
  endDate: endDate < startDate ? startDate : endDate,
});

/** Sets the end of range, and moves its start if that would be later. */
export const setRangeEnd = ({ startDate }, endDate) => ({
  startDate: startDate > endDate ? endDate : startDate,
  endDate,
});
