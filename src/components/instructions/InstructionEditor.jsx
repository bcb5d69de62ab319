import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../utils/textRules';
import { Button, Dialog, FormTextField, runAfterDismissal } from '../common';
import DurationInput from '../forms/DurationInput';
import ReminderPreview from './ReminderPreview';

const TEXT_RULES = createTextRules(500);
const MAX_OFFSET_MIN = 14 * 24 * 60;
const PRESETS_MIN = [0, 60, 120, 480, 720, 1440, 2880, 10080];
const UNITS = ['days', 'hours', 'minutes'];
const NEW_INSTRUCTION = { text: '', remindOffsetMin: 1440 };

// useConfirm cannot be used here: iOS presents only a dialog's own child over it.
const DiscardDialog = ({ visible, onDiscard, onDismiss }) => {
  const { t } = useTranslation();
  const discardEdits = () => {
    onDismiss();
    runAfterDismissal(onDiscard);
  };

  return (
    <Dialog
      visible={visible}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            variant="danger"
            label={t('common.unsaved.discard')}
            onPress={discardEdits}
          />
          <Button
            variant="outline"
            label={t('common.unsaved.keepEditing')}
            onPress={onDismiss}
          />
        </>
      }
    />
  );
};

/** A sheet, open while mounted, that edits instruction or else writes a new one. */
const InstructionEditor = ({
  instruction,
  startsAt,
  timeZone,
  onSave,
  onRemove,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: instruction ?? NEW_INSTRUCTION,
  });

  const getOffsetError = offsetMin => {
    if (Number.isNaN(offsetMin)) {
      return t('coordinator.duration.notWhole');
    }
    return offsetMin > MAX_OFFSET_MIN
      ? t('coordinator.instruction.tooEarly')
      : undefined;
  };
  const { field: offsetField } = useController({
    control,
    name: 'remindOffsetMin',
    rules: { validate: getOffsetError },
  });
  const offsetError = getOffsetError(offsetField.value);

  const saveInstruction = handleSubmit(values =>
    onSave({ ...values, text: values.text.trim() }),
  );

  return (
    <Dialog
      visible
      title={t(`coordinator.instruction.${instruction ? 'edit' : 'new'}`)}
      onDismiss={
        formState.isDirty ? () => setIsConfirmingDiscard(true) : onDismiss
      }
      actions={
        <>
          <Button label={t('common.done')} onPress={saveInstruction} />
          {instruction && (
            <Button
              variant="danger"
              label={t('coordinator.instruction.remove')}
              onPress={onRemove}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        rules={TEXT_RULES}
        label={t('coordinator.instruction.text')}
        multiline
      />
      <DurationInput
        label={t('coordinator.instruction.offset')}
        value={offsetField.value}
        onChange={offsetField.onChange}
        error={offsetError}
        presetsMin={PRESETS_MIN}
        units={UNITS}
        zeroLabel={t('coordinator.instruction.atStart')}
      />
      {!offsetError && (
        <ReminderPreview
          offsetMin={offsetField.value}
          startsAt={startsAt}
          timeZone={timeZone}
        />
      )}
      <DiscardDialog
        visible={isConfirmingDiscard}
        onDiscard={onDismiss}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </Dialog>
  );
};

export default InstructionEditor;
