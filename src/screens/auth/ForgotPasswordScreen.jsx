import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/auth/AccountFields';
import AuthScreen from '../../components/auth/AuthScreen';
import FormSubmit from '../../components/auth/FormSubmit';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useAuthActions } from '../../hooks/account/useAuthActions';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAuthActions();
  const form = useAccountForm({
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestPasswordReset(email);
      navigation.navigate('ResetPassword', { email: email.trim() });
    },
  });

  return (
    <AuthScreen
      icon="mail-outline"
      title={t('auth.forgot.heading')}
      message={t('auth.forgot.message')}
      footer={<FormSubmit form={form} label={t('auth.forgot.submit')} />}
    >
      <EmailField {...form.lastFieldProps} />
    </AuthScreen>
  );
};

export default ForgotPasswordScreen;
