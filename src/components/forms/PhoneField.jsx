import { FormTextField } from '../common';

/** A phone number as typed; the server parses it. It is never the user's own, so autofill is off. */
const PhoneField = fieldProps => (
  <FormTextField
    icon="call-outline"
    inputMode="tel"
    autoComplete="off"
    {...fieldProps}
  />
);

export default PhoneField;
