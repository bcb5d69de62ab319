import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveEnrolments } from '../../hooks/account/useMe';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../theme';
import { formatPhone } from '../../utils/phones';
import { Notice, TextAction } from '../common';

/** Says that nobody monitors the diary, and offers each study's phone number. */
const PrivacyNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useOpenLink();
  const studies = useActiveEnrolments().map(enrolment => enrolment.study);
  const callableStudies = studies.filter(study => study.contactPhone);
  const hasPhone = callableStudies.length > 0;
  const callKey = studies.length > 1 ? 'callStudy' : 'call';

  return (
    <Notice
      icon="eye-off-outline"
      message={t(
        `diary.editor.${hasPhone ? 'privacy' : 'privacyWithoutPhone'}`,
      )}
      style={styles.notice}
    >
      {callableStudies.map(({ id, name, contactPhone }) => (
        <TextAction
          key={id}
          icon="call-outline"
          color="info"
          label={t(`diary.editor.${callKey}`, {
            studyName: name,
            phone: formatPhone(contactPhone),
          })}
          onPress={() => callPhone(contactPhone)}
        />
      ))}
      {studies.length > 0 && (
        <TextAction
          icon="people-outline"
          color="info"
          label={t('diary.editor.allContacts')}
          onPress={() => navigation.navigate('StudyContacts')}
        />
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.xs },
});

export default PrivacyNotice;
