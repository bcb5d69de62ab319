import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardGroup, Dialog, RadioRow } from '../common';
import CalendarProblemNotice from './CalendarProblemNotice';

/** Lists the writable calendars, or explains why there is none to choose. */
const ChooseCalendarDialog = ({ calendarSync, onChoose, onDismiss }) => {
  const { t } = useTranslation();
  const { status, settings } = calendarSync;
  const calendars = status.hasPermission ? status.calendars : [];
  const [selectedId, setSelectedId] = useState(settings.calendarId);
  const selected =
    calendars.find(({ id }) => id === selectedId) ??
    calendars.find(({ isPrimary }) => isPrimary) ??
    calendars[0];

  if (!selected) {
    return (
      <Dialog visible title={t('calendar.add')} onDismiss={onDismiss}>
        <CalendarProblemNotice calendarSync={calendarSync} />
      </Dialog>
    );
  }
  return (
    <Dialog
      visible
      title={t('calendar.choose.title')}
      message={t('calendar.calendarHint')}
      onDismiss={onDismiss}
      actions={
        <Button
          label={t('calendar.choose.addVisit')}
          onPress={() => onChoose(selected.id)}
        />
      }
    >
      <CardGroup role="radiogroup" aria-label={t('calendar.calendar')}>
        {calendars.map(({ id, title, accountName }) => (
          <RadioRow
            key={id}
            title={title}
            subtitle={accountName}
            isSelected={id === selected.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </CardGroup>
    </Dialog>
  );
};

export default ChooseCalendarDialog;
