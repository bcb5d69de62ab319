import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  FormField,
  FormTextField,
  Screen,
  Text,
  useUnsavedChangesGuard,
} from '../../components/common';
import PhoneField from '../../components/forms/PhoneField';
import SaveFooter from '../../components/forms/SaveFooter';
import SendSmsSwitch from '../../components/participants/SendSmsSwitch';
import { useCreateEnrolment } from '../../hooks/studies/useEnrolments';
import { getErrorMessage, setFormErrors } from '../../utils/errorMessages';
import { createTextRules } from '../../utils/textRules';

const NUMBER_RULES = createTextRules(32);

const AddParticipantScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { studyId } = route.params;
  const [id] = useState(() => createUuid());
  const creation = useCreateEnrolment();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { participantNumber: '', phone: '', sendSms: false },
  });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);

  const validatePhone = (phone, { sendSms }) =>
    !sendSms || phone.trim() !== '' || t('coordinator.sms.phoneRequired');

  const addParticipant = handleSubmit(
    async ({ participantNumber, phone, sendSms }) => {
      try {
        await creation.mutateAsync({
          id,
          studyId,
          participantNumber: participantNumber.trim(),
          phone: phone.trim() || null,
          sendSms,
        });
        allowLeave();
        navigation.replace('ParticipantDetail', { studyId, enrolmentId: id });
      } catch (error) {
        if (error.code === 'participant_number_taken') {
          setError('participantNumber', { message: getErrorMessage(error) });
        } else {
          setFormErrors(setError, error, ['participantNumber', 'phone']);
        }
      }
    },
  );

  return (
    <Screen
      title={t('coordinator.participants.add')}
      footer={
        <SaveFooter
          control={control}
          label={t('coordinator.code.create')}
          onPress={addParticipant}
        />
      }
    >
      <Text color="textSecondary">
        {t('coordinator.participants.addIntro')}
      </Text>
      <FormTextField
        control={control}
        name="participantNumber"
        rules={NUMBER_RULES}
        label={t('coordinator.participants.number')}
        hint={t('coordinator.participants.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="phone"
        setFocus={setFocus}
      />
      <PhoneField
        control={control}
        name="phone"
        rules={{ validate: validatePhone }}
        label={t('coordinator.phone.optionalLabel')}
        hint={t('coordinator.phone.hint')}
      />
      <FormField
        Component={SendSmsSwitch}
        control={control}
        name="sendSms"
        rules={{ deps: 'phone' }}
      />
    </Screen>
  );
};

export default AddParticipantScreen;
