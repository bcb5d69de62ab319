import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CurrentPasswordField,
  EmailField,
} from '../../components/auth/AccountFields';
import AuthScreen from '../../components/auth/AuthScreen';
import FormSubmit from '../../components/auth/FormSubmit';
import { TextAction } from '../../components/common';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useAuthActions } from '../../hooks/account/useAuthActions';
import { spacing } from '../../theme';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { signIn } = useAuthActions();
  const form = useAccountForm({
    defaultValues: { email: '', password: '' },
    fieldByErrorCode: { invalid_credentials: 'password' },
    onSubmit: signIn,
  });

  return (
    <AuthScreen
      icon="person-outline"
      title={t('auth.signIn.heading')}
      message={t('auth.signIn.message')}
      footer={<FormSubmit form={form} label={t('auth.signIn.title')} />}
    >
      <EmailField {...form.fieldProps} nextField="password" />
      <CurrentPasswordField {...form.lastFieldProps} />
      <TextAction
        label={t('auth.signIn.forgot')}
        style={styles.link}
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
      />
    </AuthScreen>
  );
};

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});

export default SignInScreen;
