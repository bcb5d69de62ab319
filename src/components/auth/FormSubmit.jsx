import { Button, Notice } from '../common';

/** The submit button of a useAccountForm `form`, under any error that has no field. */
const FormSubmit = ({ form, ...buttonProps }) => (
  <>
    {form.formError && <Notice tone="error" message={form.formError} />}
    <Button
      {...buttonProps}
      loading={form.isSubmitting}
      onPress={form.submitForm}
    />
  </>
);

export default FormSubmit;
