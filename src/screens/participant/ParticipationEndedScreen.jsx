import { useTranslation } from 'react-i18next';

import {
  CardGroup,
  EmptyState,
  ListRow,
  Screen,
} from '../../components/common';
import SettingsButton from '../../components/settings/SettingsButton';
import { useMe } from '../../hooks/account/useMe';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatPhone } from '../../utils/phones';

// A participant who enrolled again has several enrolments in one study.
const getDistinctStudies = enrolments => [
  ...new Map(enrolments.map(({ study }) => [study.id, study])).values(),
];

const ParticipationEndedScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { callPhone } = useOpenLink();
  const studies = getDistinctStudies(useMe().enrolments);

  return (
    <Screen hasBackButton={false} actions={<SettingsButton />}>
      <EmptyState
        icon="heart-outline"
        badgeIcon="checkmark-outline"
        title={t('plan.endedTitle')}
        message={t('plan.endedMessage')}
      />
      <CardGroup>
        {studies
          .filter(study => study.contactPhone)
          .map(study => (
            <ListRow
              key={study.id}
              icon="call-outline"
              tone="primary"
              title={t('plan.endedCall', { study: study.name })}
              subtitle={formatPhone(study.contactPhone)}
              onPress={() => callPhone(study.contactPhone)}
            />
          ))}
        <ListRow
          icon="book-outline"
          tone="accent"
          title={t('plan.endedDiary')}
          subtitle={t('plan.endedDiaryDetail')}
          onPress={() => navigation.navigate('Diary')}
        />
        <ListRow
          icon="key-outline"
          tone="info"
          title={t('plan.endedJoin')}
          subtitle={t('plan.endedJoinDetail')}
          onPress={() => navigation.navigate('JoinStudy')}
        />
      </CardGroup>
    </Screen>
  );
};

export default ParticipationEndedScreen;
