import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, Text } from '../../components/common';
import AuditEventCard from '../../components/history/AuditEventCard';
import QueryList from '../../components/query/QueryList';
import QueryScreen from '../../components/query/QueryScreen';
import {
  useAuditEvents,
  useShareAuditTrail,
} from '../../hooks/studies/useAuditEvents';
import { useStudy } from '../../hooks/studies/useStudies';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';

const ExportButton = ({ studyId, title }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const onError = useErrorToast();
  const shareAuditTrail = useShareAuditTrail();
  return (
    <Button
      icon="share-outline"
      label={t('history.export')}
      loading={shareAuditTrail.isPending}
      disabled={isOffline}
      onPress={() => shareAuditTrail.mutate({ studyId, title }, { onError })}
    />
  );
};

/** The audit events of one visit, one enrolment, or else the whole study. */
const HistoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { formatZoneName } = useFormatters();
  const { studyId, visitId, enrolmentId } = route.params;
  const studyQuery = useStudy(studyId);
  const eventsQuery = useAuditEvents({ studyId, visitId, enrolmentId });
  const isWholeStudy = !visitId && !enrolmentId;
  const title = t(
    isWholeStudy ? 'coordinator.study.auditTrail' : 'coordinator.history',
  );

  return (
    <QueryScreen query={studyQuery} title={title}>
      {({ timezone }) => (
        <Screen
          title={title}
          scroll={false}
          footer={
            isWholeStudy && <ExportButton studyId={studyId} title={title} />
          }
        >
          <QueryList
            query={eventsQuery}
            keyExtractor={event => String(event.id)}
            header={
              <Text variant="secondary">
                {t('coordinator.participant.zoneNote', {
                  zone: formatZoneName(timezone),
                })}
              </Text>
            }
            renderItem={({ item }) => (
              <AuditEventCard event={item} timeZone={timezone} />
            )}
            empty={
              <EmptyState
                icon="time-outline"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
};

export default HistoryScreen;
