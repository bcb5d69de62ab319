import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  useConfirmVisit,
  useRequestReschedule,
} from '../../hooks/visits/useVisitReplies';
import { getErrorMessage } from '../../utils/errorMessages';
import {
  Button,
  Card,
  Columns,
  Notice,
  ReasonDialog,
  Text,
  useToast,
} from '../common';

const ReplyNotice = ({ reply }) => {
  const { t } = useTranslation();
  const title = t(`visits.reply.${reply.kind}`);
  if (reply.kind === 'confirmed') {
    return <Notice tone="primary" icon="checkmark-circle" title={title} />;
  }
  const lines = [reply.note && `“${reply.note}”`, t('visits.reply.timeStands')];
  return (
    <Notice
      tone="warning"
      icon="swap-horizontal"
      title={title}
      message={lines.filter(Boolean).join('\n')}
    />
  );
};

const VisitReplyCard = ({ visit }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const confirmation = useConfirmVisit();
  const request = useRequestReschedule();
  // The version on screen when the dialog opened; null while it is closed.
  const [requestedVersion, setRequestedVersion] = useState(null);
  const { id, version, reply } = visit;

  const closeDialog = () => {
    setRequestedVersion(null);
    request.reset();
  };

  const handleConfirm = () =>
    confirmation.mutate(
      { id, version },
      {
        onSuccess: () => showToast(t('visits.reply.confirmedToast')),
        onError: showError,
      },
    );

  const handleRequest = note =>
    request.mutate(
      { id, version: requestedVersion, note },
      {
        onSuccess: () => {
          closeDialog();
          showToast(t('visits.reply.requestedToast'));
        },
      },
    );

  return (
    <Card>
      {reply ? (
        <ReplyNotice reply={reply} />
      ) : (
        <Text variant="rowTitle">{t('visits.reply.question')}</Text>
      )}
      <Columns>
        {reply?.kind !== 'confirmed' && (
          <Button
            variant="tonal"
            label={t('visits.reply.confirm')}
            loading={confirmation.isPending}
            disabled={isOffline}
            onPress={handleConfirm}
          />
        )}
        {reply?.kind !== 'reschedule_requested' && (
          <Button
            variant="outline"
            label={t('visits.reply.askToMove')}
            disabled={isOffline}
            onPress={() => setRequestedVersion(version)}
          />
        )}
      </Columns>
      <ReasonDialog
        visible={requestedVersion !== null}
        title={t('visits.reply.askToMove')}
        message={t('visits.reply.dialogMessage')}
        label={t('visits.reply.noteLabel')}
        confirmLabel={t('visits.reply.send')}
        loading={request.isPending}
        error={request.error && getErrorMessage(request.error)}
        onSubmit={handleRequest}
        onDismiss={closeDialog}
      />
    </Card>
  );
};

export default VisitReplyCard;
