import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Notice,
  Screen,
  StatusChip,
} from '../../components/common';
import ParticipantCard from '../../components/participants/ParticipantCard';
import QueryList from '../../components/query/QueryList';
import { useDocumentAudience } from '../../hooks/documents/useStudyDocuments';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

const MemberCard = ({ member }) => {
  const { t } = useTranslation();
  const { formatRecentInstant } = useFormatters();
  const now = useNow();
  const { participantName, participantNumber, openedAt } = member;
  return (
    <ParticipantCard
      name={participantName}
      number={participantNumber}
      detail={openedAt && formatRecentInstant(openedAt, now)}
      trailing={
        <StatusChip
          tone={openedAt ? 'primary' : 'neutral'}
          label={t(`documents.admin.${openedAt ? 'opened' : 'notOpened'}`)}
        />
      }
    />
  );
};

const getEnrolmentId = member => member.enrolmentId;

const renderMember = ({ item }) => <MemberCard member={item} />;

const DocumentAudienceScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useDocumentAudience(route.params.documentId);
  return (
    <Screen title={t('documents.admin.whoOpened')} scroll={false}>
      <QueryList
        query={query}
        keyExtractor={getEnrolmentId}
        renderItem={renderMember}
        header={
          query.data?.length > 0 && (
            <Notice message={t('documents.admin.openedNote')} />
          )
        }
        empty={
          <EmptyState
            icon="people-outline"
            title={t('documents.admin.noAudience')}
            message={t('documents.admin.noAudienceMessage')}
          />
        }
      />
    </Screen>
  );
};

export default DocumentAudienceScreen;
