import { useTranslation } from 'react-i18next';

import { toEpochMs } from '../utils/timeZones';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** Returns the participant's name and the title and subtitle of an action item. */
export const useActionItemText = (item, timeZone) => {
  const { t } = useTranslation();
  const { formatDateAndTime, formatDayDistance } = useFormatters(timeZone);
  const now = useNow();
  const { kind, participantName, participantNumber, visit, codeExpiresAt } =
    item;
  const name = participantName ?? participantNumber;
  const title = t(`protocol.actions.${kind}`, { name });

  if (visit) {
    const nameUnlessInTitle = kind !== 'reschedule_request' && participantName;
    const parts = [
      nameUnlessInTitle,
      participantNumber,
      visit.title,
      formatDateAndTime(visit.startsAt),
    ];
    return { name, title, subtitle: parts.filter(Boolean).join(' · ') };
  }
  if (toEpochMs(codeExpiresAt) <= now) {
    return {
      name,
      title: t('errors.code_expired'),
      subtitle: participantNumber,
    };
  }
  const expiry = t('coordinator.code.expiresIn', {
    distance: formatDayDistance(codeExpiresAt, now),
  });
  return { name, title, subtitle: `${participantNumber} · ${expiry}` };
};
