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

const FormPickerField = ({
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
  <FormPickerField {...props} Component={SelectField} />
);

export const FormDateField = props => (
  <FormPickerField {...props} Component={DateField} />
);

export const FormTimeField = props => (
  <FormPickerField {...props} Component={TimeField} />
);
