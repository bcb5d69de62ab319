import { findById, pickFields } from './rows';

export const serializeStudy = study =>
  pickFields(study, [
    'id',
    'name',
    'sponsorRef',
    'timezone',
    'contactPhone',
    'contactEmail',
    'emergencyPhone',
    'visitRemindersEnabled',
  ]);

/** Returns an enrolment as its participant sees it. */
export const serializeOwnEnrolment = (store, enrolment) => ({
  ...pickFields(enrolment, [
    'id',
    'studyId',
    'participantNumber',
    'status',
    'withdrawnAt',
  ]),
  study: serializeStudy(findById(store.studies, enrolment.studyId)),
});

export const getParticipantName = (store, enrolment) =>
  findById(store.users, enrolment.participantId)?.displayName ?? null;

export const serializeVisit = (store, visit) => {
  const study = findById(store.studies, visit.studyId);
  const enrolment = findById(store.enrolments, visit.enrolmentId);
  return {
    ...pickFields(visit, [
      'id',
      'studyId',
      'enrolmentId',
      'participantId',
      'title',
      'startsAt',
      'durationMin',
      'location',
      'status',
      'directionsDocId',
      'version',
      'updatedAt',
      'instructions',
      'templateId',
      'windowStart',
      'windowEnd',
      'reply',
      'isSeen',
    ]),
    studyName: study.name,
    studyTimezone: study.timezone,
    participantNumber: enrolment.participantNumber,
    participantName: getParticipantName(store, enrolment),
    visitReminderOffsetsMin: study.visitRemindersEnabled ? [4320, 1440] : [],
  };
};
