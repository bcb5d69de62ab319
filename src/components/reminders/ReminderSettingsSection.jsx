import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/account/useMe';
import {
  usePushProblem,
  useSavePushSettings,
} from '../../hooks/sync/usePushSettings';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../utils/errorMessages';
import {
  CardGroup,
  ListRow,
  Notice,
  SectionHeader,
  SwitchRow,
  Text,
} from '../common';

const getPushSubtitleKey = (pushEnabled, problem) => {
  if (!pushEnabled) {
    return 'reminders.settings.pushOff';
  }
  return problem?.name === 'blocked'
    ? 'reminders.settings.pushBlocked'
    : 'reminders.settings.pushOn';
};

const ReminderSettingsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const problem = usePushProblem();
  const save = useSavePushSettings();
  const values = { ...useMe(), ...(save.isPending && save.variables) };

  const getSwitchProps = field => ({
    value: values[field],
    disabled: isOffline || save.isPending,
    onValueChange: value => save.mutate({ [field]: value }),
  });

  return (
    <>
      <SectionHeader title={t('reminders.settings.title')} />
      {problem && (
        <Notice
          tone="warning"
          title={problem.title}
          message={problem.message}
          actionLabel={problem.actionLabel}
          onAction={problem.onAction}
        />
      )}
      {save.isError && (
        <Notice tone="error" message={getErrorMessage(save.error)} />
      )}
      <CardGroup>
        <SwitchRow
          icon="notifications-outline"
          tone="accent"
          title={t('reminders.settings.push')}
          subtitle={t(getPushSubtitleKey(values.pushEnabled, problem))}
          {...getSwitchProps('pushEnabled')}
        />
        {values.pushEnabled && (
          <SwitchRow
            icon="eye-outline"
            tone="info"
            title={t('reminders.settings.showDetails')}
            subtitle={t('reminders.settings.showDetailsHint')}
            {...getSwitchProps('showNotificationDetails')}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title={t('calendar.title')}
          onPress={() => navigation.navigate('CalendarSync')}
        />
      </CardGroup>
      {values.pushEnabled && (
        <Text variant="secondary">{t('reminders.settings.delayNote')}</Text>
      )}
    </>
  );
};

export default ReminderSettingsSection;
