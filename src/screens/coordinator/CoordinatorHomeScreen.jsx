import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Fab, Screen } from '../../components/common';
import QueryList from '../../components/query/QueryList';
import SettingsButton from '../../components/settings/SettingsButton';
import StudyCard from '../../components/studies/StudyCard';
import { useMe } from '../../hooks/account/useMe';
import { useStudies } from '../../hooks/studies/useStudies';
import { useIsOffline } from '../../hooks/useIsOffline';

const CoordinatorHomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useStudies();
  const hasStudies = query.data?.length > 0;
  const openStudyEditor = () => navigation.navigate('StudyEditor');

  return (
    <Screen
      variant="large"
      scroll={false}
      title={t('coordinator.home.title')}
      eyebrow={useMe().displayName}
      actions={<SettingsButton />}
      fab={
        hasStudies && (
          <Fab
            label={t('coordinator.study.new')}
            disabled={isOffline}
            onPress={openStudyEditor}
          />
        )
      }
    >
      <QueryList
        query={query}
        hasFab={hasStudies}
        renderItem={({ item: study }) => (
          <StudyCard
            study={study}
            onPress={() =>
              navigation.navigate('StudyTabs', { studyId: study.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="flask-outline"
            badgeIcon="people-outline"
            title={t('coordinator.home.emptyTitle')}
            message={t('coordinator.home.emptyMessage')}
            actionLabel={t('coordinator.study.new')}
            actionDisabled={isOffline}
            onAction={openStudyEditor}
          >
            <Button
              variant="text"
              label={t('coordinator.home.acceptInvitation')}
              onPress={() => navigation.navigate('RedeemInvitation')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default CoordinatorHomeScreen;
