import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Fab,
  ListCard,
  Screen,
  StatusChip,
  Text,
} from '../../components/common';
import QueryList from '../../components/query/QueryList';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useVisitTemplates } from '../../hooks/visits/useProtocol';

const TemplateCard = ({ template, onPress }) => {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const {
    title,
    dayOffset,
    windowBeforeDays: before,
    windowAfterDays: after,
  } = template;
  const day = t('protocol.day', { day: String(dayOffset).replace('-', '−') });
  const windowText =
    before + after === 0
      ? t('protocol.noWindow')
      : t('protocol.window', { before, after });
  const count = template.instructions.length;
  const details = [
    formatTime(template.startTime),
    formatDuration(template.durationMin),
    count > 0 && t('visits.instructionCount', { count }),
  ];

  return (
    <ListCard
      title={title}
      subtitle={windowText}
      label={`${title}, ${day}, ${windowText}`}
      trailing={
        <StatusChip label={day} tone={dayOffset === 0 ? 'accent' : 'primary'} />
      }
      onPress={onPress}
    >
      <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
    </ListCard>
  );
};

const ProtocolScheduleScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { studyId } = route.params;
  const query = useVisitTemplates(studyId);
  const isOffline = useIsOffline();
  const templates = query.data ?? [];

  const openEditor = params =>
    navigation.navigate('TemplateEditor', { studyId, ...params });

  return (
    <Screen
      title={t('coordinator.study.protocol')}
      scroll={false}
      fab={
        <Fab
          label={t('protocol.add')}
          disabled={isOffline}
          onPress={() =>
            openEditor({ previousTemplate: templates[templates.length - 1] })
          }
        />
      }
    >
      <QueryList
        query={query}
        hasFab
        header={
          templates.length > 0 && (
            <Text variant="secondary">{t('protocol.intro')}</Text>
          )
        }
        renderItem={({ item }) => (
          <TemplateCard
            template={item}
            onPress={() => openEditor({ template: item })}
          />
        )}
        empty={
          <EmptyState
            icon="list-outline"
            badgeIcon="add-outline"
            title={t('protocol.emptyTitle')}
            message={t('protocol.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default ProtocolScheduleScreen;
