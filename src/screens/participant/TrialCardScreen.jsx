import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../components/common';
import TrialCard from '../../components/contacts/TrialCard';
import { useActiveEnrolments, useMe } from '../../hooks/account/useMe';

const TrialCardScreen = () => {
  const { t } = useTranslation();
  const { displayName } = useMe();
  const enrolments = useActiveEnrolments();
  return (
    <Screen title={t('contacts.cardTitle')}>
      {enrolments.map(enrolment => (
        <TrialCard
          key={enrolment.id}
          displayName={displayName}
          enrolment={enrolment}
        />
      ))}
      <Text variant="secondary" align="center">
        {t('contacts.cardMessage')}
      </Text>
    </Screen>
  );
};

export default TrialCardScreen;
