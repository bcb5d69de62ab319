import { useController } from 'react-hook-form';

import { DateField, TimeField } from './DateTimeFields';
import SelectField from './SelectField';
import TextField from './TextField';

/** With `nextField` and the form's `setFocus`, the return key moves to that field. */
export const FormTextField = ({
  control,
  name,
  rules,
  nextField,
  setFocus,
  ...fieldProps
}) => {
  const { field, fieldState } = useController({ control, name, rules });
  const nextFieldProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...nextFieldProps}
      {...fieldProps}
    />
  );
};

/** Binds a Component that takes value, onChange and error to a react-hook-form field. */
export const FormField = ({
  Component,
  control,
  name,
  rules,
  ...fieldProps
}) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export const FormSelectField = props => (
  <FormField {...props} Component={SelectField} />
);

export const FormDateField = props => (
  <FormField {...props} Component={DateField} />
);

export const FormTimeField = props => (
  <FormField {...props} Component={TimeField} />
);
