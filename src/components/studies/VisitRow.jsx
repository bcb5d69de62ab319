import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  getVisitDisplayStatus,
  isVisitUpcoming,
} from '../../utils/visits/visits';
import { IconText, ListRow } from '../common';
import VisitStatusChip from '../visits/VisitStatusChip';
import { REPLY_APPEARANCES } from './replyAppearances';

/**
 * A coordinator's list row that shows a visit's status and reply, and opens its editor.
 *
 * @param {string} [props.leadingText] What `leading` shows, for screen readers.
 */
const VisitRow = ({ visit, now, title, subtitle, leading, leadingText }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statusText = t(`visits.status.${getVisitDisplayStatus(visit, now)}`);
  const replyKind = isVisitUpcoming(visit, now) && visit.reply?.kind;
  const replyText = replyKind && t(`coordinator.reply.short.${replyKind}`);
  const appearance = REPLY_APPEARANCES[replyKind];

  return (
    <ListRow
      label={[leadingText, title, subtitle, statusText, replyText]
        .filter(Boolean)
        .join(', ')}
      leading={leading}
      title={title}
      subtitle={subtitle}
      trailing={<VisitStatusChip visit={visit} now={now} />}
      onPress={() =>
        navigation.navigate('VisitEditor', {
          studyId: visit.studyId,
          visitId: visit.id,
        })
      }
    >
      {appearance && (
        <IconText icon={appearance.icon} color={appearance.tone}>
          {replyText}
        </IconText>
      )}
    </ListRow>
  );
};

export default VisitRow;
