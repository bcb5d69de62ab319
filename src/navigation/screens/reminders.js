import OtherAccountNotificationScreen from '../../screens/participant/OtherAccountNotificationScreen';

export const REMINDER_SCREENS = {
  OtherAccountNotification: OtherAccountNotificationScreen,
};
