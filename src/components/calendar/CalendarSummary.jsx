import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { HeroCard, IconText, Text } from '../common';

/** Introduces calendar sync, or says how many visits are synced and when. */
const CalendarSummary = ({ calendarSync: { settings, status } }) => {
  const { t } = useTranslation();
  const { formatRecentInstant } = useFormatters();
  const now = useNow();
  const isSynced =
    settings.isEnabled &&
    settings.calendarId !== null &&
    Boolean(status.lastSyncedAt);

  return (
    <HeroCard>
      <Text variant="headline" color="onGradient">
        {isSynced
          ? t('calendar.eventCount', { count: status.visitIds.length })
          : t('calendar.intro.title')}
      </Text>
      {isSynced ? (
        <IconText
          icon="checkmark-circle-outline"
          color="onGradient"
          variant="body"
        >
          {t('calendar.lastSynced', {
            time: formatRecentInstant(status.lastSyncedAt, now),
          })}
        </IconText>
      ) : (
        <Text color="onGradient">{t('calendar.intro.message')}</Text>
      )}
    </HeroCard>
  );
};

export default CalendarSummary;
