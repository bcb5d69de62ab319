import { useAccount } from '../../contexts/AccountContext';
import { useDeviceSync } from '../../hooks/sync/useDeviceSync';
import { useDueReminders } from '../../hooks/sync/useDueReminders';
import { useNotificationPresses } from '../../hooks/sync/useNotificationPresses';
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
