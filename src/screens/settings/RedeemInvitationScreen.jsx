import { useTranslation } from 'react-i18next';

import AuthScreen from '../../components/auth/AuthScreen';
import CodeRedemptionForm from '../../components/auth/CodeRedemptionForm';
import { useToast } from '../../components/common';
import { useRedeemInvitationCode } from '../../hooks/account/useCodeRedemption';
import { useMe } from '../../hooks/account/useMe';

/** Adds the signed-in coordinator to the team that invited them. */
const RedeemInvitationScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { email } = useMe();
  const mutation = useRedeemInvitationCode();

  const finishJoining = study => {
    showToast(t('auth.join.joined', { study: study.name }));
    navigation.popToTop();
  };

  return (
    <AuthScreen
      icon="people-outline"
      title={t('auth.invitation.heading')}
      message={t('auth.invitation.signedInMessage', { email })}
    >
      <CodeRedemptionForm
        label={t('auth.invitation.code')}
        submitLabel={t('auth.invitation.submit')}
        helpByCause={{
          expired: t('auth.invitation.expiredHelp'),
          unknown: t('auth.invitation.unknownHelp'),
        }}
        mutation={mutation}
        onRedeemed={finishJoining}
      />
    </AuthScreen>
  );
};

export default RedeemInvitationScreen;
