import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardGroup,
  Collapsible,
  EmptyState,
  ListCard,
  Screen,
  SearchField,
  SectionHeader,
  Stack,
  Text,
} from '../../components/common';
import QueryView from '../../components/query/QueryView';
import SettingsButton from '../../components/settings/SettingsButton';
import { useActiveEnrolments } from '../../hooks/account/useMe';
import { useOwnFaqs } from '../../hooks/studies/useFaqs';
import { useStudyLabel } from '../../hooks/studies/useStudyLabel';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { groupFaqs, searchFaqs } from '../../utils/faqs';

const FaqGroup = ({ group }) => {
  const enrolments = useActiveEnrolments();
  const studyName =
    enrolments.length > 1 &&
    enrolments.find(({ studyId }) => studyId === group.studyId)?.study.name;
  return (
    <Stack>
      <SectionHeader
        title={[group.category, studyName].filter(Boolean).join(' · ')}
      />
      <CardGroup>
        {group.faqs.map(({ id, question, answer }) => (
          <Collapsible key={id} title={question}>
            <Text color="textSecondary" selectable>
              {answer}
            </Text>
          </Collapsible>
        ))}
      </CardGroup>
    </Stack>
  );
};

const FaqSearchResults = ({ faqs }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const groups = groupFaqs(searchFaqs(faqs, searchText));

  if (faqs.length === 0) {
    return (
      <EmptyState
        icon="help-circle-outline"
        badgeIcon="time-outline"
        title={t('faqs.emptyTitle')}
        message={t('faqs.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SearchField
        label={t('faqs.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {groups.map(group => (
        <FaqGroup key={group.id} group={group} />
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon="search-outline"
          badgeIcon="help-outline"
          title={t('faqs.noResultsTitle')}
          message={t('faqs.noResultsMessage')}
        />
      )}
    </>
  );
};

const FaqsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const faqsQuery = useOwnFaqs();
  const refreshProps = usePullToRefresh(faqsQuery.refetch);
  const studyLabel = useStudyLabel();

  return (
    <Screen
      variant="large"
      title={t('faqs.title')}
      eyebrow={studyLabel}
      actions={<SettingsButton />}
      {...refreshProps}
    >
      <QueryView query={faqsQuery}>
        {faqs => <FaqSearchResults faqs={faqs} />}
      </QueryView>
      <ListCard
        icon="call-outline"
        title={t('faqs.stillAsking')}
        subtitle={t('faqs.contactTeam')}
        onPress={() => navigation.navigate('StudyContacts')}
      />
    </Screen>
  );
};

export default FaqsScreen;
