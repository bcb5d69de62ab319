import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCalendarSync } from '../../hooks/sync/useCalendarSync';
import { useNow } from '../../hooks/useNow';
import { useOwnVisits } from '../../hooks/visits/useOwnVisits';
import { hasVisitEnded } from '../../utils/visits/visits';
import { Notice } from '../common';

/** Warns on Plan when calendar events that the participant relies on cannot be updated. */
const CalendarWarning = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const visits = useOwnVisits().data ?? [];
  const { problem, settings, status } = useCalendarSync();
  const hasFutureEvent = visits.some(
    visit => !hasVisitEnded(visit, now) && status.visitIds.includes(visit.id),
  );
  if (!problem || !(settings.isEnabled || hasFutureEvent)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('calendar.planWarning.title')}
      actionLabel={t('calendar.planWarning.action')}
      onAction={() => navigation.navigate('CalendarSync')}
    />
  );
};

export default CalendarWarning;
