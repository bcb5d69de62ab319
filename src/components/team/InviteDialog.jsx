import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { useCreateInvitation } from '../../hooks/studies/useTeam';
import { setFormErrors } from '../../utils/errorMessages';
import { EmailField } from '../auth/AccountFields';
import { Dialog, useToast } from '../common';
import SaveFooter from '../forms/SaveFooter';

/** Open while mounted. */
const InviteDialog = ({ studyId, onDismiss }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const createInvitation = useCreateInvitation();
  const [dialogId] = useState(createUuid);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: '' },
  });

  const handleSend = handleSubmit(async values => {
    const email = values.email.trim();
    // A retry keeps the id, and a corrected address gets a new one.
    const id = deriveUuid(email, dialogId);
    try {
      await createInvitation.mutateAsync({ studyId, id, email });
      onDismiss();
      showToast(t('team.invited', { email }));
    } catch (error) {
      setFormErrors(setError, error, ['email']);
    }
  });

  return (
    <Dialog
      visible
      title={t('team.invite')}
      message={t('team.inviteMessage')}
      onDismiss={onDismiss}
      actions={
        <SaveFooter
          control={control}
          label={t('team.send')}
          onPress={handleSend}
        />
      }
    >
      <EmailField
        control={control}
        autoComplete="off"
        textContentType="emailAddress"
        returnKeyType="send"
        onSubmitEditing={handleSend}
      />
    </Dialog>
  );
};

export default InviteDialog;
