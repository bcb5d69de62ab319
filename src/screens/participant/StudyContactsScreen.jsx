import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListCard,
  Notice,
  Screen,
  SectionHeader,
} from '../../components/common';
import StudyContactList from '../../components/contacts/StudyContactList';
import QueryBanner from '../../components/query/QueryBanner';
import { useActiveEnrolments, useMeQuery } from '../../hooks/account/useMe';

const StudyContactsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const meQuery = useMeQuery();
  const enrolments = useActiveEnrolments();
  return (
    <Screen title={t('contacts.title')}>
      <QueryBanner query={meQuery} />
      {enrolments.map(({ study }) => (
        <Fragment key={study.id}>
          <SectionHeader title={study.name} />
          <StudyContactList study={study} />
        </Fragment>
      ))}
      <ListCard
        icon="id-card-outline"
        tone="accent"
        title={t('contacts.cardHeadline')}
        subtitle={t('contacts.cardSubtitle')}
        onPress={() => navigation.navigate('TrialCard')}
      />
      <Notice icon="medkit-outline" message={t('contacts.emergency')} />
    </Screen>
  );
};

export default StudyContactsScreen;
