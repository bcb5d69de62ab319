import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CardGroup, Field, FormField, RadioRow } from '../common';
import ParticipantPicker from '../participants/ParticipantPicker';

const AUDIENCES = ['wholeStudy', 'oneParticipant'];

/** The form's `audience`, which has no default, and `enrolment` when it is 'oneParticipant'. */
const AudienceFields = ({ control, studyId, disabled }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'audience',
    rules: { required: t('documents.admin.audienceRequired') },
  });
  return (
    <>
      <Field
        label={t('documents.admin.audience')}
        hint={t('documents.admin.audienceHint')}
        error={fieldState.error?.message}
      >
        <CardGroup>
          {AUDIENCES.map(audience => (
            <RadioRow
              key={audience}
              title={t(`documents.admin.${audience}`)}
              subtitle={t(`documents.admin.${audience}Hint`)}
              isSelected={field.value === audience}
              disabled={disabled}
              onPress={() => field.onChange(audience)}
            />
          ))}
        </CardGroup>
      </Field>
      {field.value === 'oneParticipant' && (
        <FormField
          {...{ control, studyId, disabled }}
          Component={ParticipantPicker}
          name="enrolment"
          rules={{ required: t('documents.admin.participantRequired') }}
        />
      )}
    </>
  );
};

export default AudienceFields;
