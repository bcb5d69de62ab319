import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common';
import { useReissueCode } from '../studies/useEnrolments';
import { useErrorToast } from '../useErrorToast';
import { useIsOffline } from '../useIsOffline';
import { useOpenLink } from '../useOpenLink';
import { useUpdateVisit } from '../visits/useVisits';
import { useMarkParticipantContacted } from './useActionItems';

/** Returns the ActionSheet actions that resolve item, followed by a call if there is a number. */
export const useActionItemActions = ({ studyId, item, name, onDecline }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const { callPhone } = useOpenLink();
  const updateVisit = useUpdateVisit();
  const markContacted = useMarkParticipantContacted();
  const reissueCode = useReissueCode();

  const { enrolmentId, phone } = item;
  const { id, version } = item.visit ?? {};
  const showSaved = () => showToast(t('protocol.actions.resolved'));
  const openVisit = () =>
    navigation.navigate('VisitEditor', { studyId, visitId: id });
  const openParticipant = () =>
    navigation.navigate('ParticipantDetail', { studyId, enrolmentId });
  const setOutcome = status =>
    updateVisit.mutateAsync({ id, version, status }).then(showSaved, showError);
  const setContacted = () =>
    markContacted.mutateAsync({ id, version }).then(showSaved, showError);
  const reissueAndOpenParticipant = () =>
    reissueCode
      .mutateAsync({ id: enrolmentId })
      .then(openParticipant, showError);

  const createAction = (key, icon, onPress) => ({
    label: t(`protocol.actions.${key}`, { name }),
    icon,
    onPress,
  });
  const createEdit = (...parameters) => ({
    ...createAction(...parameters),
    disabled: isOffline,
  });

  const actionsByKind = {
    reschedule_request: [
      createEdit('move', 'calendar-outline', openVisit),
      createEdit('decline', 'close-circle-outline', onDecline),
    ],
    unseen_change: [
      createEdit('contacted', 'checkmark-circle-outline', setContacted),
      createAction('openVisit', 'calendar-outline', openVisit),
    ],
    missing_outcome: [
      createEdit('completed', 'checkmark-circle-outline', () =>
        setOutcome('completed'),
      ),
      createEdit('missed', 'close-circle-outline', () => setOutcome('missed')),
      createAction('openVisit', 'calendar-outline', openVisit),
    ],
    expiring_code: [
      createEdit('reissue', 'key-outline', reissueAndOpenParticipant),
      createAction('openParticipant', 'person-outline', openParticipant),
    ],
  };
  const callActions = phone
    ? [createAction('call', 'call-outline', () => callPhone(phone))]
    : [];
  return [...actionsByKind[item.kind], ...callActions];
};
