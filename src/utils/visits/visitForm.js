import { toEpochMs } from '../timeZones';
import { isOutsideWindow, mergeVisitContent } from './visitContent';
import { EMPTY_START, createStartFromInstant } from './visitStart';

/** Returns the Visit Editor's values for a new visit; enrolment may be null. */
export const createEmptyVisitValues = enrolment => ({
  enrolment,
  title: '',
  start: EMPTY_START,
  durationMin: 60,
  status: 'scheduled',
  location: '',
  directionsDocId: null,
  instructions: [],
  reason: '',
});

/** Returns the Visit Editor's values for a visit or its content. */
export const toVisitValues = (content, timeZone) => ({
  title: content.title,
  start: createStartFromInstant(content.startsAt, timeZone),
  durationMin: content.durationMin,
  status: content.status,
  location: content.location,
  directionsDocId: content.directionsDocId,
  instructions: content.instructions,
  reason: '',
});

/** Returns the content (see visitContent.js) that the Visit Editor's values describe. */
export const toVisitContent = values => ({
  title: values.title.trim(),
  startsAt: values.start.startsAt,
  durationMin: values.durationMin,
  status: values.status,
  location: values.location.trim(),
  directionsDocId: values.directionsDocId,
  instructions: values.instructions,
});

/** Returns the Visit Editor's values with the edits made to baseVisit applied to latestVisit. */
export const rebaseVisitValues = (
  values,
  { baseVisit, latestVisit, timeZone },
) => {
  const content = mergeVisitContent(
    baseVisit,
    toVisitContent(values),
    latestVisit,
  );
  return {
    ...toVisitValues(content, timeZone),
    // A start that names no instant yet cannot be rebuilt from the content.
    ...(!content.startsAt && { start: values.start }),
    reason: values.reason,
  };
};

export const getFirstName = displayName => displayName.trim().split(/\s+/)[0];

/** Returns whether start moves visit to a date outside its protocol window. */
export const isReasonRequired = (visit, start) =>
  toEpochMs(start.startsAt) !== toEpochMs(visit.startsAt) &&
  isOutsideWindow(visit, start.date);
