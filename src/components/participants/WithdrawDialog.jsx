import { useTranslation } from 'react-i18next';

import { useWithdrawEnrolment } from '../../hooks/studies/useEnrolments';
import { getErrorMessage } from '../../utils/errorMessages';
import { ReasonDialog, useToast } from '../common';

/** Open while mounted. */
const WithdrawDialog = ({ enrolment, onDismiss }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const withdrawal = useWithdrawEnrolment();
  const name = enrolment.displayName ?? enrolment.participantNumber;

  const onSuccess = () => {
    onDismiss();
    showToast(t('coordinator.withdraw.done', { name }));
  };

  return (
    <ReasonDialog
      visible
      isDestructive
      title={t('coordinator.withdraw.title', { name })}
      message={t(
        `coordinator.withdraw.${
          enrolment.status === 'invited' ? 'invitedMessage' : 'activeMessage'
        }`,
      )}
      confirmLabel={t('coordinator.withdraw.confirm')}
      loading={withdrawal.isPending}
      error={withdrawal.isError && getErrorMessage(withdrawal.error)}
      onSubmit={reason =>
        withdrawal.mutate({ id: enrolment.id, reason }, { onSuccess })
      }
      onDismiss={onDismiss}
    />
  );
};

export default WithdrawDialog;
