import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, Fab, Screen } from '../../components/common';
import EnrolmentActions from '../../components/participants/EnrolmentActions';
import EnrolmentCard from '../../components/participants/EnrolmentCard';
import EnrolmentCode from '../../components/participants/EnrolmentCode';
import EnrolmentVisits from '../../components/participants/EnrolmentVisits';
import PhoneDialog from '../../components/participants/PhoneDialog';
import ReissueDialog from '../../components/participants/ReissueDialog';
import WithdrawDialog from '../../components/participants/WithdrawDialog';
import QueryBanner from '../../components/query/QueryBanner';
import QueryScreen from '../../components/query/QueryScreen';
import { useEnrolment } from '../../hooks/studies/useEnrolments';
import { useStudy } from '../../hooks/studies/useStudies';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useVisits } from '../../hooks/visits/useVisits';

const DIALOGS = {
  phone: PhoneDialog,
  reissue: ReissueDialog,
  withdraw: WithdrawDialog,
};

const ParticipantMenu = ({ enrolment, onOpenDialog }) => {
  const { t } = useTranslation();
  const disabled = useIsOffline();
  const phoneAction = {
    label: t(`coordinator.phone.${enrolment.phone ? 'edit' : 'add'}`),
    icon: 'create-outline',
    disabled,
    onPress: () => onOpenDialog('phone'),
  };
  const withdrawAction = {
    label: t('coordinator.withdraw.action'),
    icon: 'person-remove-outline',
    isDestructive: true,
    disabled,
    onPress: () => onOpenDialog('withdraw'),
  };
  return (
    <ActionMenu
      title={enrolment.displayName ?? enrolment.participantNumber}
      actions={
        enrolment.status === 'withdrawn'
          ? [phoneAction]
          : [phoneAction, withdrawAction]
      }
    />
  );
};

const ParticipantDetail = ({ enrolmentQuery, timeZone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow();
  const [dialogName, setDialogName] = useState(null);
  const enrolment = enrolmentQuery.data;
  const params = { studyId: enrolment.studyId, enrolmentId: enrolment.id };
  const visitsQuery = useVisits({ ...params, order: 'desc' });
  const refreshProps = usePullToRefresh(() =>
    Promise.all([enrolmentQuery.refetch(), visitsQuery.refetch()]),
  );
  const isInvited = enrolment.status === 'invited';
  const OpenDialog = DIALOGS[dialogName];

  return (
    <Screen
      {...refreshProps}
      title={t('coordinator.picker.label')}
      actions={
        <ParticipantMenu enrolment={enrolment} onOpenDialog={setDialogName} />
      }
      fab={
        enrolment.status === 'active' && (
          <Fab
            label={t('coordinator.visit.new')}
            disabled={isOffline}
            onPress={() => navigation.navigate('VisitEditor', params)}
          />
        )
      }
    >
      <QueryBanner query={enrolmentQuery} />
      <EnrolmentCard enrolment={enrolment} timeZone={timeZone} now={now} />
      {isInvited && (
        <EnrolmentCode enrolment={enrolment} timeZone={timeZone} now={now} />
      )}
      <EnrolmentActions enrolment={enrolment} onOpenDialog={setDialogName} />
      {!isInvited && (
        <EnrolmentVisits query={visitsQuery} timeZone={timeZone} now={now} />
      )}
      {OpenDialog && (
        <OpenDialog
          enrolment={enrolment}
          onDismiss={() => setDialogName(null)}
        />
      )}
    </Screen>
  );
};

const ParticipantDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const studyQuery = useStudy(route.params.studyId);
  const enrolmentQuery = useEnrolment(route.params.enrolmentId);
  const title = t('coordinator.picker.label');

  return (
    <QueryScreen query={studyQuery} title={title}>
      {study => (
        <QueryScreen query={enrolmentQuery} title={title}>
          {() => (
            <ParticipantDetail
              enrolmentQuery={enrolmentQuery}
              timeZone={study.timezone}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
};

export default ParticipantDetailScreen;
