import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FilterPills,
  HeaderButton,
  Screen,
  SearchField,
} from '../../components/common';
import EnrolmentCard from '../../components/participants/EnrolmentCard';
import QueryList from '../../components/query/QueryList';
import QueryScreen from '../../components/query/QueryScreen';
import { useEnrolments } from '../../hooks/studies/useEnrolments';
import { useStudy } from '../../hooks/studies/useStudies';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';

const STATUS_FILTERS = ['all', 'active', 'invited', 'withdrawn'];

const Participants = ({ study }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState('all');
  const studyId = study.id;
  const status = statusFilter === 'all' ? undefined : statusFilter;
  const query = useEnrolments({ studyId, status, searchText });

  const openAddParticipant = () =>
    navigation.navigate('AddParticipant', { studyId });

  const emptyState =
    status || searchText ? (
      <EmptyState
        icon="search-outline"
        title={t('coordinator.participants.noMatchTitle')}
        message={t('coordinator.participants.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon="people-outline"
        badgeIcon="key-outline"
        title={t('coordinator.participants.emptyTitle')}
        message={t('coordinator.participants.emptyMessage')}
        actionLabel={t('coordinator.participants.addFirst')}
        actionDisabled={isOffline}
        onAction={openAddParticipant}
      />
    );

  return (
    <Screen
      scroll={false}
      title={t('session.tabs.participants')}
      actions={
        <HeaderButton
          icon="person-add-outline"
          label={t('coordinator.participants.add')}
          disabled={isOffline}
          onPress={openAddParticipant}
        />
      }
    >
      <QueryList
        query={query}
        header={
          <>
            <SearchField
              label={t('coordinator.participants.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <FilterPills
              label={t('coordinator.visit.fields.status')}
              options={STATUS_FILTERS.map(value => ({
                value,
                label: t(`coordinator.participants.filter.${value}`),
              }))}
              value={statusFilter}
              onChange={setStatusFilter}
            />
          </>
        }
        renderItem={({ item: enrolment }) => (
          <EnrolmentCard
            enrolment={enrolment}
            timeZone={study.timezone}
            now={now}
            onPress={() =>
              navigation.navigate('ParticipantDetail', {
                studyId,
                enrolmentId: enrolment.id,
              })
            }
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
};

const ParticipantsScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useStudy(route.params.studyId)}
      title={t('session.tabs.participants')}
    >
      {study => <Participants study={study} />}
    </QueryScreen>
  );
};

export default ParticipantsScreen;
