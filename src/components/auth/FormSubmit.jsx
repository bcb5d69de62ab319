import SubmitButton from '../forms/SubmitButton';

/** The submit button of a useAccountForm `form`, under any error that has no field. */
const FormSubmit = ({ form, ...buttonProps }) => (
  <SubmitButton
    {...buttonProps}
    errorMessage={form.formError}
    loading={form.isSubmitting}
    onPress={form.submitForm}
  />
);

export default FormSubmit;
