import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage, setFormErrors } from '../../utils/errorMessages';

/**
 * A form whose submission is one request. A refusal appears beside its field,
 * or else as `formError`.
 *
 * @param {Function} options.onSubmit Receives the values and rejects with an ApiError.
 * @param {Object<string, string>} [options.fieldByErrorCode] The field that shows each error code.
 */
export const useAccountForm = ({
  defaultValues,
  onSubmit,
  fieldByErrorCode = {},
}) => {
  const { control, formState, getValues, handleSubmit, setError, setFocus } =
    useForm({ defaultValues });
  const isPendingRef = useRef(false);

  const showError = error => {
    const fieldName = fieldByErrorCode[error.code];
    if (fieldName) {
      setError(fieldName, { message: getErrorMessage(error) });
    } else {
      setFormErrors(setError, error, Object.keys(defaultValues));
    }
  };

  // The return key submits too, so the button's own guard is not enough.
  const submitForm = async () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    await handleSubmit(values => onSubmit(values).catch(showError))();
    isPendingRef.current = false;
  };

  return {
    fieldProps: { control, setFocus },
    lastFieldProps: {
      control,
      returnKeyType: 'go',
      onSubmitEditing: submitForm,
    },
    submitForm,
    isSubmitting: formState.isSubmitting,
    formError: formState.errors.root?.message,
    isDirty: formState.isDirty,
    getValues,
  };
};
