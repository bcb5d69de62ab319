const ReminderSettingsSection = () => null;

export default ReminderSettingsSection;
