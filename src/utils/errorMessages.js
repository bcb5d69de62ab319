import { i18n } from '../i18n';

/** Returns the user-facing message of any error; never a server or library message. */
export const getErrorMessage = error =>
  i18n.t([`errors.${error?.code}`, 'errors.unknown']);

/** Returns the user-facing message of a field error code. */
const getFieldErrorMessage = code =>
  i18n.t([`errors.fields.${code}`, 'errors.fields.invalid']);

/**
 * Shows a failed save in a react-hook-form form: beside each of fieldNames that
 * the server refused, or else as `formState.errors.root`.
 */
export const setFormErrors = (setError, error, fieldNames) => {
  const refusedNames = fieldNames.filter(name => error.fields?.[name]);
  refusedNames.forEach(name =>
    setError(name, { message: getFieldErrorMessage(error.fields[name]) }),
  );
  if (refusedNames.length === 0) {
    setError('root', { message: getErrorMessage(error) });
  }
};
