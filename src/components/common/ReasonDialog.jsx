import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import Dialog from './Dialog';
import { FormTextField } from './FormFields';
import Notice from './Notice';

const MAX_REASON_LENGTH = 500;

const OpenReasonDialog = ({
  label,
  hint,
  confirmLabel,
  isDestructive,
  isOptional,
  loading,
  error,
  onSubmit,
  children,
  ...dialogProps
}) => {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: '' },
  });

  const validateReason = reason => {
    const { length } = reason.trim();
    if (length > MAX_REASON_LENGTH) {
      return t('common.tooLong', { max: MAX_REASON_LENGTH });
    }
    return isOptional || length > 0 || t('common.required');
  };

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
      {children}
      <FormTextField
        control={control}
        name="reason"
        rules={{ validate: validateReason }}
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
