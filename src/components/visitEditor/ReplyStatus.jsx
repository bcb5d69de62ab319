import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { isVisitUpcoming } from '../../utils/visits/visits';
import { IconText, Notice } from '../common';
import { REPLY_APPEARANCES } from '../studies/replyAppearances';

/** What the participant answered, and whether they have opened the latest change. */
const ReplyStatus = ({ visit, name }) => {
  const { t } = useTranslation();
  const { reply, isSeen } = visit;
  const isUpcoming = isVisitUpcoming(visit, useNow());

  if (!isUpcoming && visit.status !== 'cancelled') {
    return null;
  }
  return (
    <>
      {isUpcoming && reply && (
        <Notice
          {...REPLY_APPEARANCES[reply.kind]}
          title={t(`coordinator.reply.${reply.kind}`, { name })}
          message={reply.note}
        />
      )}
      <IconText icon={isSeen ? 'eye-outline' : 'eye-off-outline'}>
        {t(`coordinator.reply.${isSeen ? 'seen' : 'unseen'}`, { name })}
      </IconText>
    </>
  );
};

export default ReplyStatus;
