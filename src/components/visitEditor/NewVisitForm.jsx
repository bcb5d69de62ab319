import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useBookVisit } from '../../hooks/visits/useVisits';
import { setFormErrors } from '../../utils/errorMessages';
import {
  createEmptyVisitValues,
  getFirstName,
  toVisitContent,
} from '../../utils/visits/visitForm';
import { Screen } from '../common';
import SaveFooter from '../forms/SaveFooter';
import ParticipantPicker from '../participants/ParticipantPicker';
import VisitFields from './VisitFields';

const NewVisitForm = ({ studyId, timeZone, initialEnrolment }) => {
  const { t } = useTranslation();
  const [id] = useState(() => createUuid());
  // After a request with an unknown outcome, a visit with this id may exist for the chosen participant.
  const [isParticipantLocked, setIsParticipantLocked] = useState(false);
  const booking = useBookVisit();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: createEmptyVisitValues(initialEnrolment),
  });
  const closeEditor = useCloseEditor(formState.isDirty);
  const { field, fieldState } = useController({
    control,
    name: 'enrolment',
    rules: { required: t('coordinator.picker.required') },
  });
  const enrolment = field.value;
  const name =
    enrolment &&
    getFirstName(enrolment.displayName ?? enrolment.participantNumber);

  const bookVisit = handleSubmit(async values => {
    try {
      await booking.mutateAsync({
        id,
        studyId,
        participantId: enrolment.participantId,
        content: toVisitContent(values),
      });
      closeEditor(t('coordinator.visit.booked', { name }));
    } catch (error) {
      if (error.isNetworkError || error.status >= 500) {
        setIsParticipantLocked(true);
      }
      setFormErrors(setError, error, ['title', 'location', 'directionsDocId']);
    }
  });

  return (
    <Screen
      title={t('coordinator.visit.new')}
      footer={
        <SaveFooter
          control={control}
          label={
            name
              ? t('coordinator.visit.saveAndNotify', { name })
              : t('common.save')
          }
          onPress={bookVisit}
        />
      }
    >
      <ParticipantPicker
        studyId={studyId}
        value={enrolment}
        onChange={field.onChange}
        error={fieldState.error?.message}
        disabled={isParticipantLocked}
      />
      <VisitFields
        control={control}
        timeZone={timeZone}
        visit={{
          id,
          studyId,
          enrolmentId: enrolment?.id,
          participantId: enrolment?.participantId ?? null,
        }}
      />
    </Screen>
  );
};

export default NewVisitForm;
