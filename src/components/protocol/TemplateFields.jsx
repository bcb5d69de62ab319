import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { createTextRules } from '../../utils/textRules';
import { createDayCountRules } from '../../utils/visits/templateForm';
import {
  Columns,
  FilterPills,
  FormField,
  FormTextField,
  FormTimeField,
} from '../common';
import DirectionsField from '../documents/DirectionsField';
import DurationField from '../forms/DurationField';
import InstructionsField from '../instructions/InstructionsField';

const DIRECTIONS = ['after', 'before'];
const WINDOW_FIELD_NAMES = ['windowBeforeDays', 'windowAfterDays'];

const DayFields = ({ control }) => {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="dayCount"
        label={t('protocol.dayCount')}
        hint={t('protocol.dayCountHint')}
        rules={{ required: t('common.required'), ...createDayCountRules(3650) }}
        inputMode="numeric"
      />
      <FormField
        Component={FilterPills}
        control={control}
        name="direction"
        label={t('protocol.direction')}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`protocol.${value}`),
        }))}
      />
      <Columns>
        {WINDOW_FIELD_NAMES.map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`protocol.${name}`)}
            rules={createDayCountRules(365)}
            inputMode="numeric"
          />
        ))}
      </Columns>
    </>
  );
};

const TemplateFields = ({ form: { control, setFocus }, study }) => {
  const { t } = useTranslation();
  const { formatZoneName } = useFormatters();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('coordinator.visit.fields.title')}
        rules={createTextRules(120)}
        nextField="dayCount"
        setFocus={setFocus}
      />
      <DayFields control={control} />
      <Columns>
        <FormTimeField
          control={control}
          name="startTime"
          label={t('coordinator.start.time', {
            zone: formatZoneName(study.timezone),
          })}
        />
        <FormField
          Component={DurationField}
          control={control}
          name="durationMin"
        />
      </Columns>
      <FormTextField
        control={control}
        name="location"
        label={t('coordinator.visit.fields.location')}
        rules={createTextRules(200)}
      />
      <FormField
        Component={DirectionsField}
        control={control}
        name="directionsDocId"
        studyId={study.id}
        participantId={null}
      />
      <FormField
        Component={InstructionsField}
        control={control}
        name="instructions"
      />
    </>
  );
};

export default TemplateFields;
