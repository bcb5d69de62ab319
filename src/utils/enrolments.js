import { toEpochMs } from './timeZones';

export const isCodeExpired = (enrolment, now) =>
  toEpochMs(enrolment.codeExpiresAt) <= toEpochMs(now);

// A withdrawal in `me` takes effect even if the other lists could not be refetched.
export const omitWithdrawn = (items, me) => {
  const getStudyIds = status =>
    me.enrolments
      .filter(enrolment => enrolment.status === status)
      .map(({ studyId }) => studyId);
  const activeIds = getStudyIds('active');
  const endedIds = getStudyIds('withdrawn').filter(
    id => !activeIds.includes(id),
  );
  return activeIds.length === 0
    ? []
    : items?.filter(({ studyId }) => !endedIds.includes(studyId));
};
