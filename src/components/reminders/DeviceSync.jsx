import { useAccount } from '../../contexts/AccountContext';
import { useDeviceSync } from '../../hooks/useDeviceSync';
import { useDueReminders } from '../../hooks/useDueReminders';
import { useNotificationPresses } from '../../hooks/useNotificationPresses';
import DueReminderBanner from './DueReminderBanner';

const ParticipantSync = () => {
  useDeviceSync();
  const due = useDueReminders();
  return due && <DueReminderBanner {...due} />;
};

/** Keeps reminders and calendar events current, and routes notification presses. */
const DeviceSync = () => {
  useNotificationPresses();
  return useAccount().role === 'participant' && <ParticipantSync />;
};

export default DeviceSync;
