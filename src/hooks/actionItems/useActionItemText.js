import { useTranslation } from 'react-i18next';

import { describeCodeExpiry, isCodeExpired } from '../../utils/enrolments';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';

/** Returns the participant's name and the title and subtitle of an action item. */
export const useActionItemText = (item, timeZone) => {
  const { t } = useTranslation();
  const formatters = useFormatters(timeZone);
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
      formatters.formatDateAndTime(visit.startsAt),
    ];
    return { name, title, subtitle: parts.filter(Boolean).join(' · ') };
  }
  const expiry = describeCodeExpiry(codeExpiresAt, now, formatters);
  if (isCodeExpired(item, now)) {
    return { name, title: expiry, subtitle: participantNumber };
  }

  return { name, title, subtitle: `${participantNumber} · ${expiry}` };
};
