import { useTranslation } from 'react-i18next';

import { Button, Dialog, useToast } from '../common';

const TurnOffSyncDialog = ({ calendarSync, visible, onDismiss }) => {
  const { t } = useTranslation();
  const showToast = useToast();

  const keepEvents = async () => {
    await calendarSync.updateSettings({ isEnabled: false });
    onDismiss();
    showToast(t('calendar.turnOff.kept'));
  };

  const removeEvents = async () => {
    const { visitIds } = await calendarSync.removeEvents();
    onDismiss();
    if (visitIds.length === 0) {
      showToast(t('calendar.turnOff.removed'));
    }
  };

  return (
    <Dialog
      visible={visible}
      title={t('calendar.turnOff.title')}
      message={t('calendar.turnOff.message')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={t('calendar.turnOff.keep')} onPress={keepEvents} />
          <Button
            variant="danger"
            label={t('calendar.turnOff.remove')}
            onPress={removeEvents}
          />
        </>
      }
    />
  );
};

export default TurnOffSyncDialog;
