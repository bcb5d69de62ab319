import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActiveEnrolments, useMe } from '../../hooks/account/useMe';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CardGroup, ListRow, SectionHeader } from '../common';

const StudiesSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const enrolments = useActiveEnrolments();
  const isCoordinator = useMe().role === 'coordinator';
  const joinKey =
    enrolments.length > 0 ? 'auth.join.another' : 'settings.studies.join';

  return (
    <>
      <SectionHeader title={t('settings.studies.title')} />
      <CardGroup>
        {enrolments.map(({ id, study, participantNumber }) => (
          <ListRow
            key={id}
            icon="flask-outline"
            title={study.name}
            subtitle={t('settings.studies.number', { participantNumber })}
            onPress={() => navigation.navigate('StudyContacts')}
          />
        ))}
        <ListRow
          icon="key-outline"
          title={t(
            isCoordinator ? 'settings.studies.acceptInvitation' : joinKey,
          )}
          disabled={isOffline}
          onPress={() =>
            navigation.navigate(
              isCoordinator ? 'RedeemInvitation' : 'JoinStudy',
              undefined,
              { pop: true },
            )
          }
        />
      </CardGroup>
    </>
  );
};

export default StudiesSection;
