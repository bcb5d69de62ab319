import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../utils/textRules';
import { validateStart } from '../../utils/visitStart';
import { Columns, FormTextField } from '../common';
import DirectionsField from '../documents/DirectionsField';
import DurationField from '../forms/DurationField';
import StartFields from '../forms/StartFields';
import InstructionsField from '../instructions/InstructionsField';
import ProtocolWindow from './ProtocolWindow';
import StartWarnings from './StartWarnings';
import StatusField from './StatusField';

const TITLE_RULES = createTextRules(120);
const LOCATION_RULES = createTextRules(200);

const renderField =
  (Component, props) =>
  ({ field, fieldState }) =>
    (
      <Component
        {...props}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    );

/**
 * The fields that booking and editing share.
 *
 * @param props.visit The visit being edited, or the identifiers of a new one.
 */
const VisitFields = ({ control, visit, timeZone }) => {
  const { t } = useTranslation();
  const [start, durationMin, status] = useWatch({
    control,
    name: ['start', 'durationMin', 'status'],
  });
  const { studyId, participantId } = visit;
  const isSaved = Boolean(visit.version);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={TITLE_RULES}
        label={t('coordinator.visit.fields.title')}
      />
      <Controller
        control={control}
        name="start"
        rules={{
          validate: value => validateStart(value, timeZone),
          deps: ['status', 'reason'],
        }}
        render={renderField(StartFields, { timeZone })}
      />
      {Boolean(visit.windowStart) && (
        <ProtocolWindow control={control} visit={visit} start={start} />
      )}
      <StartWarnings
        visit={visit}
        edits={{ startsAt: start.startsAt, durationMin, status }}
        timeZone={timeZone}
      />
      <Columns>
        <Controller
          control={control}
          name="durationMin"
          render={renderField(DurationField)}
        />
        {isSaved && <StatusField control={control} visit={visit} />}
      </Columns>
      <FormTextField
        control={control}
        name="location"
        rules={LOCATION_RULES}
        label={t('coordinator.visit.fields.location')}
      />
      <Controller
        control={control}
        name="directionsDocId"
        render={renderField(DirectionsField, { studyId, participantId })}
      />
      <Controller
        control={control}
        name="instructions"
        render={renderField(InstructionsField, {
          startsAt: start.startsAt,
          timeZone,
        })}
      />
    </>
  );
};

export default VisitFields;
