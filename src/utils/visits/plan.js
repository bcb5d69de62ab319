import { hasVisitEnded, isVisitOpen, isVisitUpcoming } from './visits';

// A cancelled visit stays among the later ones until its time, so that it is noticed.
const isListedAsUpcoming = (visit, now) =>
  (isVisitOpen(visit) || visit.status === 'cancelled') &&
  !hasVisitEnded(visit, now);

/** Splits visits, ordered by start, into the sections of Plan. pastVisits are latest first. */
export const groupPlanVisits = (visits, now) => {
  const nextVisit = visits.find(visit => isVisitUpcoming(visit, now)) ?? null;
  return {
    nextVisit,
    laterVisits: visits.filter(
      visit => visit !== nextVisit && isListedAsUpcoming(visit, now),
    ),
    pastVisits: visits
      .filter(visit => !isListedAsUpcoming(visit, now))
      .reverse(),
  };
};

/** Counts the completed visits of studyId, out of those not cancelled. */
export const getStudyProgress = (visits, studyId) => {
  const countedVisits = visits.filter(
    visit => visit.studyId === studyId && visit.status !== 'cancelled',
  );
  return {
    totalCount: countedVisits.length,
    completedCount: countedVisits.filter(visit => visit.status === 'completed')
      .length,
  };
};
