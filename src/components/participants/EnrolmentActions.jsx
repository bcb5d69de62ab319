import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatPhone } from '../../utils/phones';
import { CardGroup, ListRow } from '../common';

/** @param {Function} props.onOpenDialog Called with 'phone' or 'reissue'. */
const EnrolmentActions = ({ enrolment, onOpenDialog }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { callPhone } = useOpenLink();
  const { phone, status } = enrolment;
  const params = { studyId: enrolment.studyId, enrolmentId: enrolment.id };

  return (
    <CardGroup>
      {status === 'invited' && (
        <ListRow
          icon="refresh-outline"
          title={t('coordinator.code.reissue')}
          disabled={isOffline}
          onPress={() => onOpenDialog('reissue')}
        />
      )}
      {status === 'active' && (
        <ListRow
          icon="list-outline"
          title={t('coordinator.participant.bookSchedule')}
          disabled={isOffline}
          onPress={() => navigation.navigate('BookSchedule', params)}
        />
      )}
      {phone ? (
        <ListRow
          icon="call-outline"
          title={t('coordinator.phone.call')}
          subtitle={formatPhone(phone)}
          onPress={() => callPhone(phone)}
        />
      ) : (
        <ListRow
          icon="call-outline"
          title={t('coordinator.phone.add')}
          disabled={isOffline}
          onPress={() => onOpenDialog('phone')}
        />
      )}
      <ListRow
        icon="time-outline"
        tone="neutral"
        title={t('coordinator.history')}
        onPress={() => navigation.navigate('History', params)}
      />
    </CardGroup>
  );
};

export default EnrolmentActions;
