/**
 * A draft visit is a ProposedVisit of the API with the coordinator's adjustment
 * applied: `start` (see visitStart.js), `reason` and `isIncluded`.
 */
import { toEpochMs } from '../timeZones';
import { isOutsideWindow } from './visitContent';

export const createDraftVisit = (proposedVisit, adjustment) => {
  const { date, startTime, startsAt, isAlreadyBooked } = proposedVisit;
  return {
    ...proposedVisit,
    start: { date, time: startTime, startsAt },
    reason: '',
    isAdjusted: Boolean(adjustment),
    ...adjustment,
    isIncluded: !isAlreadyBooked && (adjustment?.isIncluded ?? true),
  };
};

export const isDraftInPast = ({ start }, now) =>
  start.startsAt !== null && toEpochMs(start.startsAt) < now;

/** Returns the names of what the coordinator should notice about draft. */
export const listDraftFlags = (draft, now) => {
  if (!draft.isIncluded) {
    return [draft.isAlreadyBooked ? 'alreadyBooked' : 'excluded'];
  }
  const isProposedDate = draft.start.date === draft.date;
  const conditionsByFlag = {
    needsTime: draft.start.startsAt === null,
    past: isDraftInPast(draft, now),
    outsideWindow: isOutsideWindow(draft, draft.start.date),
    weekend: isProposedDate && draft.isWeekend,
    movedFromWeekend: isProposedDate && draft.isMovedFromWeekend,
    adjusted: draft.isAdjusted,
  };
  return Object.keys(conditionsByFlag).filter(flag => conditionsByFlag[flag]);
};
