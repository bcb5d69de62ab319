import { i18n } from '../../i18n';
import { toEpochMs } from '../../utils/timeZones';
import { getVisitEnd } from '../../utils/visits/visits';

const MARKER_PATTERN = /\[trialside:([\w-]+):([\w-]+)\]/;

// Two participants can share a calendar, so the marker also names the account.
const getAccountTag = userId => userId.slice(-8);

/** Returns the visit id in the marker of event, or null if userId did not write it. */
export const readVisitId = (event, userId) => {
  const [, accountTag, visitId] = MARKER_PATTERN.exec(event.notes) ?? [];
  return accountTag === getAccountTag(userId) ? visitId : null;
};

export const getDetailLines = visit => [
  visit.studyName,
  ...visit.instructions.map(({ text }) => `• ${text}`),
];

/** Without showDetails the event names no study, visit title or instruction. */
export const buildEventContent = (visit, { userId, showDetails, language }) => {
  const t = i18n.getFixedT(language, null, 'calendar.event');
  const detailLines = showDetails ? getDetailLines(visit) : [];
  const marker = `[trialside:${getAccountTag(userId)}:${visit.id}]`;
  return {
    title: showDetails ? visit.title : t('title'),
    location: visit.location,
    notes: [marker, t('notes'), ...detailLines].join('\n'),
    startsAt: toEpochMs(visit.startsAt),
    endsAt: getVisitEnd(visit),
  };
};

// Calendar servers rewrap and trim text.
const normalizeText = text => text.replace(/\s+/g, ' ').trim();

export const hasEventContent = (event, content) =>
  event.startsAt === content.startsAt &&
  event.endsAt === content.endsAt &&
  ['title', 'location', 'notes'].every(
    field => normalizeText(event[field]) === normalizeText(content[field]),
  );
