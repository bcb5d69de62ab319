import { i18n } from '../../i18n';
import { formatVisitTime } from '../../utils/notificationText';

// Android drops an app's further notifications, reminders included, once too many are displayed.
const MAX_UPDATE_COUNT = 20;

const SUPERSEDING_EVENTS = ['moved', 'cancelled', 'reinstated'];

const isSuperseded = (row, newerRows) =>
  row.visitId !== null &&
  newerRows.some(
    ({ visitId, details }) =>
      visitId === row.visitId && SUPERSEDING_EVENTS.includes(details.event),
  );

const getUpdateText = (details, { formatters, showDetails }) => {
  const t = i18n.getFixedT(formatters.language, null, 'reminders.updates');
  const time = details.startsAt && formatVisitTime(details, formatters);
  const subject = showDetails && (details.visitTitle ?? details.documentTitle);
  const body = t([`${details.event}.body`, 'other.body'], { time });
  return {
    title: t([`${details.event}.title`, 'other.title']),
    body: subject ? `${subject}\n${body}` : body,
  };
};

/**
 * Returns a system notification for each row that is unread and still true.
 * Rows of kind 'reminder' are left out: their triggers raise them.
 *
 * @param options.rows Notification rows, newest first, read ones included.
 */
export const buildUpdates = ({ rows, userId, ...textOptions }) =>
  rows
    .filter(
      (row, index) =>
        row.readAt === null &&
        row.kind !== 'reminder' &&
        row.details.event !== 'redacted' &&
        !isSuperseded(row, rows.slice(0, index)),
    )
    .slice(0, MAX_UPDATE_COUNT)
    .map(({ id, visitId, documentId, details }) => ({
      id,
      ...getUpdateText(details, textOptions),
      data: { type: 'update', userId, notificationId: id, visitId, documentId },
    }));
