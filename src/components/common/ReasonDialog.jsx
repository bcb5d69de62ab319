import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../utils/textRules';
import Button from './Button';
import Dialog from './Dialog';
import { FormTextField } from './FormFields';
import Notice from './Notice';

const REASON_RULES = createTextRules(500);

const OpenReasonDialog = ({
  label,
  hint,
  confirmLabel,
  isDestructive,
  loading,
  error,
  onSubmit,
  ...dialogProps
}) => {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: '' },
  });

  return (
    <Dialog
      {...dialogProps}
      hasUnsavedInput={formState.isDirty}
      actions={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={handleSubmit(({ reason }) => onSubmit(reason.trim()))}
          />
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={dialogProps.onDismiss}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="reason"
        rules={REASON_RULES}
        label={label ?? t('common.reason')}
        hint={hint}
        multiline
      />
      {Boolean(error) && <Notice tone="error" message={error} />}
    </Dialog>
  );
};

/** Asks for a reason. The text is kept while `visible` and reset on reopening. */
const ReasonDialog = props =>
  props.visible ? <OpenReasonDialog {...props} /> : null;

export default ReasonDialog;
