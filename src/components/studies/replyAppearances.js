export const REPLY_APPEARANCES = {
  confirmed: { icon: 'checkmark-circle-outline', tone: 'primary' },
  reschedule_requested: { icon: 'swap-horizontal', tone: 'warning' },
  reschedule_declined: { icon: 'close-circle-outline', tone: 'neutral' },
};
