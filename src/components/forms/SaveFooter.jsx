import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, Notice, OfflineBanner } from '../common';

/** The save button of a form, under the reason why the form is not saved. */
const SaveFooter = ({ control, disabled, ...buttonProps }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { errors, isSubmitting } = useFormState({ control });
  const { root, ...fieldErrors } = errors;
  const message =
    Object.keys(fieldErrors).length > 0
      ? t('coordinator.form.checkFields')
      : root?.message;

  return (
    <>
      {isOffline && <OfflineBanner detail={t('coordinator.form.offline')} />}
      {Boolean(message) && <Notice tone="error" message={message} />}
      <Button
        {...buttonProps}
        loading={isSubmitting}
        disabled={disabled || isOffline}
      />
    </>
  );
};

export default SaveFooter;
