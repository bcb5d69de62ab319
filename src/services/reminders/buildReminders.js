import { i18n } from '../../i18n';
import { formatVisitTime } from '../../utils/notificationText';
import { getVisitReminders, isVisitUpcoming } from '../../utils/visits/visits';

const getReminderText = (visit, instruction, { formatters, showDetails }) => {
  const t = i18n.getFixedT(formatters.language, null, 'reminders.system');
  const key = instruction ? 'instruction' : 'visit';
  return {
    title: showDetails ? visit.title : t('reminderTitle'),
    body: t(key, {
      context: showDetails ? 'details' : undefined,
      time: formatVisitTime(visit, formatters),
      text: instruction?.text,
    }),
  };
};

/**
 * Returns a system notification with its `timestamp` for each reminder of the
 * upcoming visits, earliest first. Reminders that are already due are included.
 */
export const buildReminders = ({ visits, userId, now, ...textOptions }) =>
  visits
    .filter(visit => isVisitUpcoming(visit, now))
    .flatMap(visit =>
      getVisitReminders(visit).map(({ id, dueAt, instruction }) => ({
        id: `${id}:${dueAt}`,
        ...getReminderText(visit, instruction, textOptions),
        data: { type: 'reminder', userId, visitId: visit.id },
        timestamp: dueAt,
      })),
    )
    .sort((first, second) => first.timestamp - second.timestamp);
