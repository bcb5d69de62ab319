import CalendarSyncScreen from '../../screens/participant/CalendarSyncScreen';

export const CALENDAR_SCREENS = { CalendarSync: CalendarSyncScreen };
