import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { OfflineBanner } from '../common';
import SubmitButton from './SubmitButton';

/** The save button of a form, under the reason why the form is not saved. */
const SaveFooter = ({ control, ...buttonProps }) => {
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
      <SubmitButton
        {...buttonProps}
        errorMessage={message}
        loading={isSubmitting}
        disabled={isOffline}
      />
    </>
  );
};

export default SaveFooter;
