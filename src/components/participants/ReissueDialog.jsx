import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReissueCode } from '../../hooks/studies/useEnrolments';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, Dialog, Notice, useToast } from '../common';
import SendSmsSwitch from './SendSmsSwitch';

/** Open while mounted. */
const ReissueDialog = ({ enrolment, onDismiss }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const reissue = useReissueCode();
  const [sendSms, setSendSms] = useState(false);

  const onSuccess = () => {
    onDismiss();
    showToast(t('coordinator.code.reissued'));
  };

  return (
    <Dialog
      visible
      title={t('coordinator.code.reissueTitle')}
      message={t('coordinator.code.reissueMessage')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            label={t('coordinator.code.reissueConfirm')}
            loading={reissue.isPending}
            onPress={() =>
              reissue.mutate({ id: enrolment.id, sendSms }, { onSuccess })
            }
          />
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={onDismiss}
          />
        </>
      }
    >
      {Boolean(enrolment.phone) && (
        <SendSmsSwitch value={sendSms} onChange={setSendSms} />
      )}
      {reissue.isError && (
        <Notice tone="error" message={getErrorMessage(reissue.error)} />
      )}
    </Dialog>
  );
};

export default ReissueDialog;
