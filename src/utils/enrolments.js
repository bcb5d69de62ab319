import { i18n } from '../i18n';
import { toEpochMs } from './timeZones';

export const isCodeExpired = (enrolment, now) =>
  toEpochMs(enrolment.codeExpiresAt) <= toEpochMs(now);

/** Returns the text that says when a code expires, or that it has expired. */
export const describeCodeExpiry = (expiresAt, now, formatters) =>
  toEpochMs(expiresAt) <= toEpochMs(now)
    ? i18n.t('errors.code_expired')
    : i18n.t('coordinator.code.expiresIn', {
        distance: formatters.formatDayDistance(expiresAt, now),
      });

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
