import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { describeAuditChanges } from '../../utils/auditText';
import { ListCard, Text } from '../common';

const TILES_BY_ENTITY_TYPE = {
  study: { icon: 'flask-outline', tone: 'primary' },
  enrolment: { icon: 'person-outline', tone: 'accent' },
  visit: { icon: 'calendar-outline', tone: 'primary' },
  visit_template: { icon: 'list-outline', tone: 'neutral' },
  document: { icon: 'document-text-outline', tone: 'neutral' },
  faq: { icon: 'help-circle-outline', tone: 'neutral' },
  team: { icon: 'people-outline', tone: 'warning' },
};

const AuditEventCard = ({ event, timeZone }) => {
  const { t } = useTranslation();
  const formatters = useFormatters(timeZone);
  const { entityType, action, actorRole, participantNumber, reason } = event;
  const title = t([
    `history.events.${entityType}.${action}`,
    'history.events.other',
  ]);
  const actor =
    actorRole === 'participant'
      ? t('history.participant', { number: participantNumber })
      : event.actorName;
  const lines = describeAuditChanges(event, formatters);

  const footer = (lines.length > 0 || reason) && (
    <>
      {lines.map(line => (
        <Text key={line} variant="secondary" color="text">
          {line}
        </Text>
      ))}
      {reason && <Text variant="label">{t('history.reason', { reason })}</Text>}
    </>
  );

  return (
    <ListCard
      {...TILES_BY_ENTITY_TYPE[entityType]}
      title={title}
      subtitle={[participantNumber, event.visitTitle]
        .filter(Boolean)
        .join(' · ')}
      footer={footer}
    >
      <Text variant="secondary">{`${actor} · ${formatters.formatDateAndTime(
        event.createdAt,
        'dayMonthYear',
      )}`}</Text>
    </ListCard>
  );
};

export default AuditEventCard;
