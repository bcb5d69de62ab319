import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionItemActions } from '../../hooks/actionItems/useActionItemActions';
import { useDeclineRescheduleRequest } from '../../hooks/actionItems/useActionItems';
import { useActionItemText } from '../../hooks/actionItems/useActionItemText';
import { getErrorMessage } from '../../utils/errorMessages';
import { ActionSheet, ReasonDialog, useToast } from '../common';

const ActionItemSheet = ({ studyId, item, timeZone, visible, onDismiss }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isDeclining, setIsDeclining] = useState(false);
  const decline = useDeclineRescheduleRequest();
  const { name, title, subtitle } = useActionItemText(item, timeZone);
  const actions = useActionItemActions({
    studyId,
    item,
    name,
    onDecline: () => setIsDeclining(true),
  });
  const requestNote =
    item.kind === 'reschedule_request' && `“${item.visit.reply.note}”`;

  const onSuccess = () => {
    setIsDeclining(false);
    showToast(t('protocol.actions.resolved'));
  };

  return (
    <>
      <ActionSheet
        visible={visible}
        title={title}
        message={[subtitle, requestNote].filter(Boolean).join('\n')}
        actions={actions}
        onDismiss={onDismiss}
      />
      <ReasonDialog
        visible={isDeclining}
        title={t('protocol.actions.decline')}
        message={t('protocol.actions.declineMessage', { name })}
        label={t('protocol.actions.declineLabel')}
        confirmLabel={t('protocol.actions.declineConfirm')}
        loading={decline.isPending}
        error={decline.error && getErrorMessage(decline.error)}
        onSubmit={note =>
          decline.mutate({ id: item.visit.id, note }, { onSuccess })
        }
        onDismiss={() => setIsDeclining(false)}
      />
    </>
  );
};

export default ActionItemSheet;
