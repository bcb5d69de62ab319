import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { MAX_DURATION_MIN } from '../../utils/visits/visitContent';
import { Button, Dialog, Field, FormField, PickerButton } from '../common';
import DurationInput from './DurationInput';

const PRESETS_MIN = [15, 30, 45, 60, 90, 120, 180, 240];
const UNITS = ['hours', 'minutes'];

const DurationDialog = ({ title, initialValue, onConfirm, onDismiss }) => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { durationMin: initialValue },
  });

  const validateDuration = durationMin => {
    if (Number.isNaN(durationMin)) {
      return t('coordinator.duration.notWhole');
    }
    return (
      (durationMin >= 1 && durationMin <= MAX_DURATION_MIN) ||
      t('coordinator.duration.outOfRange')
    );
  };

  return (
    <Dialog
      visible
      title={title}
      onDismiss={onDismiss}
      actions={
        <Button
          label={t('common.done')}
          onPress={handleSubmit(({ durationMin }) => onConfirm(durationMin))}
        />
      }
    >
      <FormField
        Component={DurationInput}
        control={control}
        name="durationMin"
        rules={{ validate: validateDuration }}
        presetsMin={PRESETS_MIN}
        units={UNITS}
      />
    </Dialog>
  );
};

/** The length of a visit. `value` is minutes, always from 1 to MAX_DURATION_MIN. */
const DurationField = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('coordinator.visit.fields.durationMin');

  const confirmDuration = durationMin => {
    setIsOpen(false);
    onChange(durationMin);
  };

  return (
    <Field label={label}>
      <PickerButton
        label={label}
        text={formatDuration(value)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DurationDialog
          title={label}
          initialValue={value}
          onConfirm={confirmDuration}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

export default DurationField;
