import { DAY_MS, MINUTE_MS } from '../../../src/utils/timeZones';
import { listManagedRows } from '../access';
import { findById, sortBy } from '../rows';
import { getParticipantName, serializeVisit } from '../serializers';
import { isOpenVisit } from '../visitChanges';

const getMsUntil = timestamp => Date.parse(timestamp) - Date.now();

const isImminent = startsAt =>
  getMsUntil(startsAt) > 0 && getMsUntil(startsAt) <= 2 * DAY_MS;

const hasEnded = visit =>
  getMsUntil(visit.startsAt) + visit.durationMin * MINUTE_MS <= 0;

const VISIT_PREDICATES = {
  unseen_change: visit =>
    !visit.isSeen &&
    visit.contactedVersion !== visit.version &&
    [visit.startsAt, ...(visit.supersededStarts ?? [])].some(isImminent),
  reschedule_request: visit =>
    isOpenVisit(visit) &&
    !hasEnded(visit) &&
    visit.reply?.kind === 'reschedule_requested',
  missing_outcome: visit => isOpenVisit(visit) && hasEnded(visit),
};

const createItem = (store, kind, enrolment, visit) => ({
  id: `${kind}:${(visit ?? enrolment).id}`,
  kind,
  enrolmentId: enrolment.id,
  participantNumber: enrolment.participantNumber,
  participantName: getParticipantName(store, enrolment),
  phone: enrolment.phone,
  codeExpiresAt: visit ? null : enrolment.codeExpiresAt,
  visit: visit ? serializeVisit(store, visit) : null,
});

const listActionItems = (store, { user, query }) => {
  const enrolments = listManagedRows(store, user, store.enrolments, query);
  const visits = sortBy(store.visits, visit => visit.startsAt).filter(
    visit => findById(enrolments, visit.enrolmentId)?.status === 'active',
  );
  const visitItems = Object.entries(VISIT_PREDICATES).flatMap(
    ([kind, predicate]) =>
      visits
        .filter(predicate)
        .map(visit =>
          createItem(
            store,
            kind,
            findById(enrolments, visit.enrolmentId),
            visit,
          ),
        ),
  );
  const codeItems = enrolments
    .filter(
      ({ status, codeExpiresAt }) =>
        status === 'invited' && getMsUntil(codeExpiresAt) <= 3 * DAY_MS,
    )
    .map(enrolment => createItem(store, 'expiring_code', enrolment));
  const items = [...visitItems, ...codeItems];
  return { items, totalCount: items.length };
};

export const routes = [
  {
    method: 'GET',
    path: '/action-items',
    role: 'coordinator',
    handle: listActionItems,
  },
];
