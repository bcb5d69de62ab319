import { useController } from 'react-hook-form';

/** Binds a Component that takes value, onChange and error to a react-hook-form field. */
const FormField = ({ Component, control, name, rules, ...componentProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...componentProps}
    />
  );
};

export default FormField;
