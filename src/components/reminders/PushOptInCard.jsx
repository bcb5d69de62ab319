import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/account/useMe';
import {
  OPT_IN_ANSWERED_PREFERENCE,
  usePushProblem,
  useSavePushSettings,
} from '../../hooks/sync/usePushSettings';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePreference } from '../../hooks/usePreference';
import { getErrorMessage } from '../../utils/errorMessages';
import {
  Button,
  CardGroup,
  CardSection,
  CheckboxRow,
  Columns,
  ListCard,
  ListRow,
  Notice,
} from '../common';

const OptIn = ({ onDismiss }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const save = useSavePushSettings();
  const [showDetails, setShowDetails] = useState(
    useMe().showNotificationDetails,
  );
  const turnOn = () =>
    save.mutate({ pushEnabled: true, showNotificationDetails: showDetails });

  return (
    <CardGroup>
      <ListRow
        icon="notifications-outline"
        tone="accent"
        title={t('reminders.optIn.title')}
        subtitle={t('reminders.optIn.message')}
      />
      <CheckboxRow
        title={t('reminders.settings.showDetails')}
        subtitle={t('reminders.settings.showDetailsHint')}
        value={showDetails}
        onValueChange={setShowDetails}
      />
      <CardSection>
        {save.isError && (
          <Notice tone="error" message={getErrorMessage(save.error)} />
        )}
        <Columns>
          <Button
            variant="tonal"
            label={t('common.notNow')}
            onPress={onDismiss}
          />
          <Button
            label={t('reminders.optIn.turnOn')}
            loading={save.isPending}
            disabled={isOffline}
            onPress={turnOn}
          />
        </Columns>
      </CardSection>
    </CardGroup>
  );
};

/** Offers reminders until that is answered, then warns if this phone cannot deliver them. */
const PushOptInCard = () => {
  const { t } = useTranslation();
  const { pushEnabled } = useMe();
  const problem = usePushProblem();
  const [isAnswered, setIsAnswered] = usePreference(
    OPT_IN_ANSWERED_PREFERENCE,
    false,
  );
  const [dismissedName, setDismissedName] = usePreference(
    'dismissedPushProblem',
    null,
  );

  if (!pushEnabled && !isAnswered) {
    return <OptIn onDismiss={() => setIsAnswered(true)} />;
  }
  if (!problem || problem.name === dismissedName) {
    return null;
  }
  return (
    <ListCard
      alignTop
      icon="warning-outline"
      tone="warning"
      title={problem.title}
      subtitle={problem.message}
      footer={
        <>
          <Button label={problem.actionLabel} onPress={problem.onAction} />
          <Button
            variant="text"
            label={t('common.notNow')}
            onPress={() => setDismissedName(problem.name)}
          />
        </>
      }
    />
  );
};

export default PushOptInCard;
