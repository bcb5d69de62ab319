import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalendarSync } from '../../hooks/sync/useCalendarSync';
import { Button, useToast } from '../common';
import ChooseCalendarDialog from './ChooseCalendarDialog';

const AddToCalendarButton = ({ visit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const calendarSync = useCalendarSync();
  const [isChoosing, setIsChoosing] = useState(false);

  const addVisit = async calendarId => {
    const { visitIds } = await calendarSync.addVisit(visit.id, calendarId);
    setIsChoosing(false);
    if (visitIds.includes(visit.id)) {
      showToast(t('calendar.added'));
    } else {
      showToast(t('calendar.addFailed'), { tone: 'error' });
    }
  };

  const chooseCalendar = async () => {
    const calendars = await calendarSync.requestCalendars();
    if (calendars.length === 1) {
      await addVisit(calendars[0].id);
    } else {
      setIsChoosing(true);
    }
  };

  const isInCalendar =
    calendarSync.status.visitIds.includes(visit.id) && !calendarSync.problem;

  return (
    <>
      {isInCalendar ? (
        <Button
          variant="outline"
          icon="checkmark-circle"
          label={t('calendar.inCalendar')}
          onPress={() => navigation.navigate('CalendarSync')}
        />
      ) : (
        <Button
          icon="calendar-outline"
          label={t('calendar.add')}
          onPress={chooseCalendar}
        />
      )}
      {isChoosing && (
        <ChooseCalendarDialog
          calendarSync={calendarSync}
          onChoose={addVisit}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};

export default AddToCalendarButton;
