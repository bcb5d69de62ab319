import { useTranslation } from 'react-i18next';

import AuthScreen from '../../components/auth/AuthScreen';
import CodeRedemptionForm from '../../components/auth/CodeRedemptionForm';
import { useToast } from '../../components/common';
import SettingsButton from '../../components/settings/SettingsButton';
import { useRedeemEnrolmentCode } from '../../hooks/account/useCodeRedemption';
import { useActiveEnrolments, useMe } from '../../hooks/account/useMe';

const JoinStudyScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const mutation = useRedeemEnrolmentCode();
  const isFirstStudy = useMe().enrolments.length === 0;
  const isEnrolled = useActiveEnrolments().length > 0;

  // Without an earlier active enrolment, the navigator is replaced and opens Plan.
  const finishJoining = ({ study }) => {
    showToast(t('auth.join.joined', { study: study.name }));
    if (isEnrolled) {
      navigation.popToTop();
    }
  };

  return (
    <AuthScreen
      icon="key-outline"
      title={t(isFirstStudy ? 'auth.join.heading' : 'auth.join.another')}
      message={t('auth.join.message')}
      hasBackButton={!isFirstStudy}
      actions={isFirstStudy && <SettingsButton />}
    >
      <CodeRedemptionForm
        label={t('auth.join.code')}
        submitLabel={t('auth.join.submit')}
        helpByCause={{
          expired: t('auth.join.expiredHelp'),
          unknown: t('auth.join.unknownHelp'),
        }}
        mutation={mutation}
        onRedeemed={finishJoining}
      />
    </AuthScreen>
  );
};

export default JoinStudyScreen;
