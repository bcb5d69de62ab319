import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../common';

const ContactShortcuts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Columns>
      <Button
        variant="outline"
        icon="call-outline"
        label={t('contacts.shortcut')}
        onPress={() => navigation.navigate('StudyContacts')}
      />
      <Button
        variant="outline"
        icon="id-card-outline"
        label={t('contacts.cardTitle')}
        onPress={() => navigation.navigate('TrialCard')}
      />
    </Columns>
  );
};

export default ContactShortcuts;
