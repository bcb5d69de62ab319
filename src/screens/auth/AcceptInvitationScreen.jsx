import { useTranslation } from 'react-i18next';

import {
  CodeField,
  EmailField,
  NameField,
  NewPasswordField,
} from '../../components/auth/AccountFields';
import AuthScreen from '../../components/auth/AuthScreen';
import FormSubmit from '../../components/auth/FormSubmit';
import { Text } from '../../components/common';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useAuthActions } from '../../hooks/account/useAuthActions';
import { ThemeProvider } from '../../theme';

/** Creates a coordinator account from a colleague's invitation. */
const AcceptInvitationScreen = () => {
  const { t } = useTranslation();
  const { acceptInvitation } = useAuthActions();
  const form = useAccountForm({
    defaultValues: { code: '', email: '', displayName: '', password: '' },
    fieldByErrorCode: {
      code_expired: 'code',
      email_taken: 'email',
      participant_account: 'email',
    },
    onSubmit: acceptInvitation,
  });

  return (
    <ThemeProvider role="coordinator">
      <AuthScreen
        title={t('auth.invitation.heading')}
        message={t('auth.invitation.message')}
        footer={<FormSubmit form={form} label={t('auth.invitation.submit')} />}
      >
        <CodeField
          {...form.fieldProps}
          label={t('auth.invitation.code')}
          nextField="email"
        />
        <EmailField
          {...form.fieldProps}
          hint={t('auth.invitation.emailHint')}
          nextField="displayName"
        />
        <NameField {...form.fieldProps} nextField="password" />
        <NewPasswordField {...form.lastFieldProps} />
        <Text variant="secondary">{t('auth.invitation.existingAccount')}</Text>
      </AuthScreen>
    </ThemeProvider>
  );
};

export default AcceptInvitationScreen;
