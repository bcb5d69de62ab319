import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useMe } from '../../hooks/useMe';
import {
  usePushProblem,
  useSavePushSettings,
} from '../../hooks/usePushSettings';
import { getErrorMessage } from '../../utils/errorMessages';
import {
  CardGroup,
  ListRow,
  Notice,
  SectionHeader,
  SwitchRow,
  Text,
} from '../common';

const ReminderSettingsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const problem = usePushProblem();
  const save = useSavePushSettings();
  const values = { ...useMe(), ...(save.isPending && save.variables) };

  const getSwitchProps = (field, labelKey) => ({
    title: t(`reminders.settings.${labelKey}`),
    subtitle: t(
      `reminders.settings.${labelKey}${values[field] ? 'On' : 'Off'}`,
    ),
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
          {...getSwitchProps('pushEnabled', 'push')}
        />
        {values.pushEnabled && (
          <SwitchRow
            icon="eye-outline"
            tone="info"
            {...getSwitchProps('showNotificationDetails', 'showDetails')}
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
