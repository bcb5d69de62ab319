import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useMe, useUpdateMe } from '../../hooks/account/useMe';
import { useIsOffline } from '../../hooks/useIsOffline';
import { NameField } from '../auth/AccountFields';
import FormSubmit from '../auth/FormSubmit';
import { Avatar, Dialog, ListCard, useHasLargeText, useToast } from '../common';

const NameDialog = ({ displayName, onDismiss }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateMe = useUpdateMe();
  const form = useAccountForm({
    defaultValues: { displayName },
    onSubmit: async changes => {
      await updateMe.mutateAsync(changes);
      onDismiss();
      showToast(t('settings.name.saved'));
    },
  });

  return (
    <Dialog
      visible
      hasUnsavedInput={form.isDirty}
      title={t('settings.name.title')}
      onDismiss={onDismiss}
      actions={<FormSubmit form={form} label={t('common.save')} />}
    >
      <NameField {...form.lastFieldProps} />
    </Dialog>
  );
};

const ProfileCard = () => {
  const { t } = useTranslation();
  const { displayName, email } = useMe();
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListCard
        leading={!hasLargeText && <Avatar name={displayName} size={52} />}
        title={displayName}
        subtitle={email}
        label={`${displayName}, ${email}, ${t('settings.name.title')}`}
        trailingIcon={isOffline ? undefined : 'create-outline'}
        onPress={isOffline ? undefined : () => setIsEditing(true)}
      />
      {isEditing && (
        <NameDialog
          displayName={displayName}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default ProfileCard;
