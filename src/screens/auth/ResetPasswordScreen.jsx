import { useTranslation } from 'react-i18next';

import {
  CodeField,
  NewPasswordField,
} from '../../components/auth/AccountFields';
import AuthScreen from '../../components/auth/AuthScreen';
import FormSubmit from '../../components/auth/FormSubmit';
import { Button, useToast } from '../../components/common';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useAuthActions } from '../../hooks/account/useAuthActions';
import { useErrorToast } from '../../hooks/useErrorToast';

const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation();
  const { email } = route.params;
  const showToast = useToast();
  const showError = useErrorToast();
  const { requestPasswordReset, resetPassword } = useAuthActions();
  const form = useAccountForm({
    defaultValues: { code: '', password: '' },
    onSubmit: values => resetPassword({ ...values, email }),
  });

  const resendCode = () =>
    requestPasswordReset(email).then(
      () => showToast(t('auth.reset.resent')),
      showError,
    );

  return (
    <AuthScreen
      icon="mail-open-outline"
      title={t('auth.reset.heading')}
      message={t('auth.reset.message', { email })}
      footer={<FormSubmit form={form} label={t('auth.reset.submit')} />}
    >
      <CodeField
        {...form.fieldProps}
        label={t('auth.reset.code')}
        nextField="password"
      />
      <NewPasswordField
        {...form.lastFieldProps}
        label={t('auth.newPassword')}
      />
      <Button
        variant="text"
        label={t('auth.reset.resend')}
        onPress={resendCode}
      />
    </AuthScreen>
  );
};

export default ResetPasswordScreen;
