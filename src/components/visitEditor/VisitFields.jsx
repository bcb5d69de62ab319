import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../utils/textRules';
import { validateStart } from '../../utils/visits/visitStart';
import { Columns, FormField, FormTextField } from '../common';
import DirectionsField from '../documents/DirectionsField';
import DurationField from '../forms/DurationField';
import StartFields from '../forms/StartFields';
import InstructionsField from '../instructions/InstructionsField';
import ProtocolWindow from './ProtocolWindow';
import StartWarnings from './StartWarnings';
import StatusField from './StatusField';

const TITLE_RULES = createTextRules(120);
const LOCATION_RULES = createTextRules(200);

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
      <FormField
        control={control}
        name="start"
        rules={{
          validate: value => validateStart(value, timeZone),
          deps: ['status', 'reason'],
        }}
        Component={StartFields}
        timeZone={timeZone}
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
        <FormField
          control={control}
          name="durationMin"
          Component={DurationField}
        />
        {isSaved && <StatusField control={control} visit={visit} />}
      </Columns>
      <FormTextField
        control={control}
        name="location"
        rules={LOCATION_RULES}
        label={t('coordinator.visit.fields.location')}
      />
      <FormField
        control={control}
        name="directionsDocId"
        Component={DirectionsField}
        studyId={studyId}
        participantId={participantId}
      />
      <FormField
        control={control}
        name="instructions"
        Component={InstructionsField}
        startsAt={start.startsAt}
        timeZone={timeZone}
      />
    </>
  );
};

export default VisitFields;
