import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useVoidVisit } from '../../hooks/visits/useVisits';
import { getErrorMessage } from '../../utils/errorMessages';
import { isVisitOpen } from '../../utils/visits/visits';
import { ActionMenu, ReasonDialog } from '../common';

const VoidDialog = ({ visit, name, onVoided, onDismiss }) => {
  const { t } = useTranslation();
  const voiding = useVoidVisit();

  const onSuccess = () => {
    onDismiss();
    onVoided();
  };

  return (
    <ReasonDialog
      visible
      isDestructive
      title={t('coordinator.void.action')}
      message={t('coordinator.void.message', { name })}
      hint={t('coordinator.window.reasonHint')}
      confirmLabel={t('coordinator.void.confirm')}
      loading={voiding.isPending}
      error={voiding.isError && getErrorMessage(voiding.error)}
      onSubmit={reason =>
        voiding.mutate({ id: visit.id, reason }, { onSuccess })
      }
      onDismiss={onDismiss}
    />
  );
};

const VisitMenu = ({ visit, name, onCancelVisit, onVoided }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isVoiding, setIsVoiding] = useState(false);

  const actions = [
    {
      label: t('coordinator.history'),
      icon: 'time-outline',
      onPress: () =>
        navigation.navigate('History', {
          studyId: visit.studyId,
          visitId: visit.id,
        }),
    },
    isVisitOpen(visit) && {
      label: t('coordinator.cancel.action'),
      icon: 'close-circle-outline',
      isDestructive: true,
      disabled: isOffline,
      onPress: onCancelVisit,
    },
    {
      label: t('coordinator.void.action'),
      icon: 'trash-outline',
      isDestructive: true,
      disabled: isOffline,
      onPress: () => setIsVoiding(true),
    },
  ];

  return (
    <>
      <ActionMenu title={visit.title} actions={actions.filter(Boolean)} />
      {isVoiding && (
        <VoidDialog
          visit={visit}
          name={name}
          onVoided={onVoided}
          onDismiss={() => setIsVoiding(false)}
        />
      )}
    </>
  );
};

export default VisitMenu;
