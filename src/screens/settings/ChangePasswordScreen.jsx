import { useTranslation } from 'react-i18next';

import {
  CurrentPasswordField,
  NewPasswordField,
} from '../../components/auth/AccountFields';
import FormSubmit from '../../components/auth/FormSubmit';
import { Notice, OfflineBanner, Screen } from '../../components/common';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useChangePassword } from '../../hooks/account/useAccountSecurity';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useIsOffline } from '../../hooks/useIsOffline';

const ChangePasswordScreen = () => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const changePassword = useChangePassword();
  const form = useAccountForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
    onSubmit: async passwords => {
      await changePassword.mutateAsync(passwords);
      closeEditor(t('settings.password.done'));
    },
  });
  const closeEditor = useCloseEditor(form.isDirty);

  return (
    <Screen
      title={t('settings.password.title')}
      footer={
        <FormSubmit
          form={form}
          label={t('settings.password.submit')}
          disabled={isOffline}
        />
      }
    >
      {isOffline && <OfflineBanner />}
      <CurrentPasswordField
        {...form.fieldProps}
        name="currentPassword"
        label={t('auth.currentPassword')}
        nextField="newPassword"
      />
      <NewPasswordField
        {...form.lastFieldProps}
        name="newPassword"
        label={t('auth.newPassword')}
      />
      <Notice
        icon="phone-portrait-outline"
        message={t('settings.password.notice')}
      />
    </Screen>
  );
};

export default ChangePasswordScreen;
