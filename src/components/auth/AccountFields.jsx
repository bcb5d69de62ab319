import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MIN_PASSWORD_LENGTH,
  NAME_RULES,
  getCodeRules,
  getCurrentPasswordRules,
  getEmailRules,
  getNewPasswordRules,
} from '../../utils/accountRules';
import { CodeInput, Field, FormTextField } from '../common';

export const NameField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('auth.name')}
      rules={NAME_RULES}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export const EmailField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      rules={getEmailRules(t)}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export const CurrentPasswordField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      rules={getCurrentPasswordRules(t)}
      isPassword
      autoComplete="current-password"
      {...fieldProps}
    />
  );
};

export const NewPasswordField = fieldProps => {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      rules={getNewPasswordRules(t)}
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...fieldProps}
    />
  );
};

export const CodeField = ({ control, setFocus, nextField, label }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: getCodeRules(t),
  });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <CodeInput
        ref={field.ref}
        label={label}
        value={field.value}
        hasError={fieldState.invalid}
        returnKeyType="next"
        submitBehavior="submit"
        onChange={field.onChange}
        onSubmit={() => setFocus(nextField)}
      />
    </Field>
  );
};
