import { useTranslation } from 'react-i18next';

import { isVisitUpcoming } from '../../utils/visits';
import { IconText } from '../common';

export const REPLY_APPEARANCES = {
  confirmed: { icon: 'checkmark-circle-outline', tone: 'primary' },
  reschedule_requested: { icon: 'swap-horizontal', tone: 'warning' },
  reschedule_declined: { icon: 'close-circle-outline', tone: 'neutral' },
};

/** The participant's reply to an upcoming visit, for a list row. */
const ReplyLine = ({ visit, now }) => {
  const { t } = useTranslation();
  if (!visit.reply || !isVisitUpcoming(visit, now)) {
    return null;
  }
  const { icon, tone } = REPLY_APPEARANCES[visit.reply.kind];
  return (
    <IconText icon={icon} color={tone}>
      {t(`coordinator.reply.short.${visit.reply.kind}`)}
    </IconText>
  );
};

export default ReplyLine;
