import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/account/useMe';
import { CardGroup, Notice, SwitchRow } from '../common';

/** The choice to text a code, or a note if the server has no SMS gateway. */
const SendSmsSwitch = ({ value, onChange }) => {
  const { t } = useTranslation();
  return useMe().channels.sms ? (
    <CardGroup>
      <SwitchRow
        icon="chatbubble-outline"
        title={t('coordinator.sms.send')}
        subtitle={t('coordinator.sms.sendHint')}
        value={value}
        onValueChange={onChange}
      />
    </CardGroup>
  ) : (
    <Notice
      tone="neutral"
      icon="chatbubble-outline"
      message={t('coordinator.sms.notConfigured')}
    />
  );
};

export default SendSmsSwitch;
