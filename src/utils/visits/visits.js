import { MINUTE_MS, toEpochMs } from '../timeZones';

const OPEN_STATUSES = ['scheduled', 'rescheduled'];

/** Returns the end of visit in epoch milliseconds. */
export const getVisitEnd = visit =>
  toEpochMs(visit.startsAt) + visit.durationMin * MINUTE_MS;

/** Returns whether visit is neither cancelled nor given an outcome. */
export const isVisitOpen = visit => OPEN_STATUSES.includes(visit.status);

export const hasVisitStarted = (visit, now) =>
  toEpochMs(visit.startsAt) <= toEpochMs(now);

export const hasVisitEnded = (visit, now) =>
  getVisitEnd(visit) <= toEpochMs(now);

/** Returns whether visit is open and has not ended. */
export const isVisitUpcoming = (visit, now) =>
  isVisitOpen(visit) && !hasVisitEnded(visit, now);

/** Returns visit.status, or 'past' for an open visit that has ended. */
export const getVisitDisplayStatus = (visit, now) =>
  isVisitOpen(visit) && hasVisitEnded(visit, now) ? 'past' : visit.status;

/** Returns the reminder time in epoch milliseconds; offsetMin is elapsed time. */
export const getReminderTime = (startsAt, offsetMin) =>
  toEpochMs(startsAt) - offsetMin * MINUTE_MS;

/**
 * Returns every reminder of an open visit, past ones included, earliest first.
 * `id` is stable across edits, and `instruction` is null for a visit reminder.
 */
export const getVisitReminders = visit => {
  if (!isVisitOpen(visit)) {
    return [];
  }
  const createReminder = (key, offsetMin, instruction) => ({
    id: `${visit.id}:${key}`,
    instruction,
    offsetMin,
    dueAt: getReminderTime(visit.startsAt, offsetMin),
  });
  return [
    ...visit.instructions.map(instruction =>
      createReminder(instruction.id, instruction.remindOffsetMin, instruction),
    ),
    ...visit.visitReminderOffsetsMin.map(offsetMin =>
      createReminder(offsetMin, offsetMin, null),
    ),
  ].sort((first, second) => first.dueAt - second.dueAt);
};

/** Returns the instructions of an upcoming visit whose reminder time has passed. */
export const getDueInstructions = (visit, now) =>
  isVisitUpcoming(visit, now)
    ? visit.instructions.filter(
        ({ remindOffsetMin }) =>
          getReminderTime(visit.startsAt, remindOffsetMin) <= toEpochMs(now),
      )
    : [];
