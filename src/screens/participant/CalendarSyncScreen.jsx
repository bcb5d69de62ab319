import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CalendarProblemNotice from '../../components/calendar/CalendarProblemNotice';
import CalendarSummary from '../../components/calendar/CalendarSummary';
import EventPreview from '../../components/calendar/EventPreview';
import TurnOffSyncDialog from '../../components/calendar/TurnOffSyncDialog';
import {
  Button,
  CardGroup,
  CardSection,
  Screen,
  SelectField,
  SwitchRow,
} from '../../components/common';
import QueryBanner from '../../components/query/QueryBanner';
import { useCalendarSync } from '../../hooks/sync/useCalendarSync';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOwnVisits } from '../../hooks/visits/useOwnVisits';

const CalendarField = ({ calendarSync }) => {
  const { t } = useTranslation();
  const { status, settings, updateSettings } = calendarSync;
  const options = status.calendars.map(({ id, title, accountName }) => ({
    value: id,
    // A Google account's own calendar is titled with the account's address.
    label:
      accountName && accountName !== title
        ? t('calendar.calendarOption', { title, accountName })
        : title,
  }));
  return (
    <CardSection>
      <SelectField
        label={t('calendar.calendar')}
        placeholder={t('calendar.choose.title')}
        hint={t('calendar.calendarHint')}
        options={options}
        value={settings.calendarId}
        onChange={calendarId =>
          updateSettings({ calendarId: calendarId || null })
        }
      />
    </CardSection>
  );
};

const getToggleSubtitleKey = ({ isEnabled, calendarId }, problem) => {
  if (!isEnabled) {
    return 'calendar.toggleOff';
  }
  if (problem) {
    return 'calendar.togglePaused';
  }
  return calendarId === null ? 'calendar.choose.prompt' : 'calendar.toggleOn';
};

const SettingsCard = ({ calendarSync }) => {
  const { t } = useTranslation();
  const { settings, status, problem, updateSettings, turnOn } = calendarSync;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasCalendars = status.hasPermission && status.calendars.length > 0;

  const turnOff = () =>
    hasCalendars && status.visitIds.length > 0
      ? setIsConfirming(true)
      : updateSettings({ isEnabled: false });

  return (
    <>
      <CardGroup>
        <SwitchRow
          icon="sync-outline"
          title={t('calendar.toggle')}
          subtitle={t(getToggleSubtitleKey(settings, problem))}
          value={settings.isEnabled}
          onValueChange={isEnabled => (isEnabled ? turnOn() : turnOff())}
        />
        {settings.isEnabled && hasCalendars && (
          <CalendarField calendarSync={calendarSync} />
        )}
        <SwitchRow
          icon="eye-outline"
          tone="info"
          title={t('calendar.showDetails')}
          subtitle={t('calendar.showDetailsHint')}
          value={settings.showDetails}
          onValueChange={showDetails => updateSettings({ showDetails })}
        />
      </CardGroup>
      <TurnOffSyncDialog
        calendarSync={calendarSync}
        visible={isConfirming}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
};

const CalendarSyncScreen = () => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const visitsQuery = useOwnVisits();
  const calendarSync = useCalendarSync();
  const { settings, problem, syncNow } = calendarSync;
  const canSync =
    settings.isEnabled && settings.calendarId !== null && !problem;

  return (
    <Screen
      title={t('calendar.title')}
      footer={
        canSync && (
          <Button
            variant="tonal"
            icon="sync-outline"
            label={t('calendar.syncNow')}
            disabled={isOffline}
            onPress={syncNow}
          />
        )
      }
    >
      <QueryBanner query={visitsQuery} />
      {problem ? (
        <CalendarProblemNotice calendarSync={calendarSync} />
      ) : (
        <CalendarSummary calendarSync={calendarSync} />
      )}
      <SettingsCard calendarSync={calendarSync} />
      <EventPreview
        visits={visitsQuery.data ?? []}
        showDetails={settings.showDetails}
      />
    </Screen>
  );
};

export default CalendarSyncScreen;
