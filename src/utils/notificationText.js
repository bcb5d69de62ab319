import { i18n } from '../i18n';
import { toEpochMs } from './timeZones';
import { isVisitOpen } from './visits/visits';

/** Returns the date and time of a visit as an absolute text: delivery can be late. */
export const formatVisitTime = ({ startsAt, studyTimezone }, formatters) =>
  formatters.appendStudyTime(
    formatters.formatDateAtTime(startsAt),
    startsAt,
    studyTimezone,
  );

const joinTexts = texts => texts?.map(text => `“${text}”`).join(', ');

const describeChanges = (details, formatters, t) => {
  const { changedFields, instructionTexts, removedInstructionTexts } = details;
  return [
    changedFields?.includes('location') &&
      t('newLocation', { location: details.location }),
    changedFields?.includes('durationMin') &&
      t('newDuration', {
        duration: formatters.formatDuration(details.durationMin),
      }),
    instructionTexts?.length > 0 &&
      t('added', { texts: joinTexts(instructionTexts) }),
    removedInstructionTexts?.length > 0 &&
      t('removed', { texts: joinTexts(removedInstructionTexts) }),
  ];
};

const CHANGE_EVENTS = ['moved', 'updated', 'instructions_changed'];

/**
 * Returns {title, body} in the zone and language of formatters. An event that
 * this version of the app does not know keeps the server's text.
 */
export const getNotificationText = ({ title, body, details }, formatters) => {
  const { event, studyTimezone } = details;
  if (!i18n.exists(`notifications.events.${event}.title`)) {
    return { title, body };
  }
  const t = i18n.getFixedT(formatters.language, 'translation', 'notifications');
  const formatStart = instant =>
    instant &&
    formatVisitTime({ startsAt: instant, studyTimezone }, formatters);

  const sentences = [
    t(`events.${event}.body`, {
      visit: details.visitTitle,
      document: details.documentTitle,
      when: formatStart(details.startsAt),
      previous: formatStart(details.previousStartsAt),
      texts: details.instructionTexts?.join(' '),
    }),
    ...(CHANGE_EVENTS.includes(event)
      ? describeChanges(details, formatters, t)
      : []),
    details.note && t('note', { note: details.note }),
  ];
  return {
    title: t(`events.${event}.title`),
    body: sentences.filter(Boolean).join(' '),
  };
};

/** Returns whether the time, status or instruction that notification states no longer holds for visit. */
export const isNotificationOutdated = ({ details }, visit) => {
  if (details.event === 'cancelled') {
    return isVisitOpen(visit);
  }
  const currentTexts = visit.instructions.map(instruction => instruction.text);
  return (
    visit.status === 'cancelled' ||
    toEpochMs(visit.startsAt) !== toEpochMs(details.startsAt) ||
    (details.instructionTexts ?? []).some(text => !currentTexts.includes(text))
  );
};
