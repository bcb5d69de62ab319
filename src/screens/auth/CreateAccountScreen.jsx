import { useTranslation } from 'react-i18next';

import {
  EmailField,
  NameField,
  NewPasswordField,
} from '../../components/auth/AccountFields';
import AuthScreen from '../../components/auth/AuthScreen';
import FormSubmit from '../../components/auth/FormSubmit';
import { ListCard } from '../../components/common';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useAuthActions } from '../../hooks/account/useAuthActions';

const CreateAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { register } = useAuthActions();
  const form = useAccountForm({
    defaultValues: { displayName: '', email: '', password: '' },
    fieldByErrorCode: { email_taken: 'email' },
    onSubmit: register,
  });

  return (
    <AuthScreen
      title={t('auth.register.heading')}
      message={t('auth.register.message')}
      footer={<FormSubmit form={form} label={t('auth.register.submit')} />}
    >
      <NameField {...form.fieldProps} nextField="email" />
      <EmailField {...form.fieldProps} nextField="password" />
      <NewPasswordField {...form.lastFieldProps} />
      <ListCard
        icon="people-outline"
        tone="info"
        title={t('auth.register.staffTitle')}
        subtitle={t('auth.register.staffMessage')}
        onPress={() => navigation.navigate('AcceptInvitation')}
      />
    </AuthScreen>
  );
};

export default CreateAccountScreen;
