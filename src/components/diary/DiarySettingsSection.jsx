const DiarySettingsSection = () => null;

export default DiarySettingsSection;
