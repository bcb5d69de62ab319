import { useTranslation } from 'react-i18next';

import { useOpenLink } from '../../hooks/useOpenLink';
import { formatPhone } from '../../utils/phones';
import { CardGroup, ListRow, Notice } from '../common';

const StudyContactList = ({ study }) => {
  const { t } = useTranslation();
  const { callPhone, composeEmail } = useOpenLink();

  const contacts = [
    {
      key: 'call',
      value: study.contactPhone,
      icon: 'call-outline',
      tone: 'primary',
      open: callPhone,
    },
    {
      key: 'email',
      value: study.contactEmail,
      icon: 'mail-outline',
      tone: 'info',
      open: composeEmail,
    },
    {
      key: 'outOfHours',
      value: study.emergencyPhone,
      icon: 'moon-outline',
      tone: 'warning',
      open: callPhone,
    },
  ].filter(contact => contact.value);

  if (contacts.length === 0) {
    return <Notice message={t('contacts.none')} />;
  }
  return (
    <CardGroup>
      {contacts.map(({ key, value, icon, tone, open }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`contacts.${key}`)}
          subtitle={key === 'email' ? value : formatPhone(value)}
          onPress={() => open(value)}
        />
      ))}
    </CardGroup>
  );
};

export default StudyContactList;
