import { CODE_LENGTH } from './codes';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 120;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

// The server counts code points, whereas String.length counts UTF-16 units.
const countCharacters = text => Array.from(text).length;

const validateMaxLength = (t, text, max) =>
  countCharacters(text) <= max || t('common.tooLong', { max });

export const getEmailRules = t => ({
  validate: email =>
    EMAIL_PATTERN.test(email.trim()) || t('errors.fields.invalid_email'),
});

export const getNameRules = t => ({
  validate: name =>
    name.trim()
      ? validateMaxLength(t, name.trim(), MAX_NAME_LENGTH)
      : t('auth.nameRequired'),
});

export const getCurrentPasswordRules = t => ({
  required: t('auth.passwordRequired'),
});

export const getNewPasswordRules = t => ({
  validate: password =>
    countCharacters(password) < MIN_PASSWORD_LENGTH
      ? t('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH })
      : validateMaxLength(t, password, MAX_PASSWORD_LENGTH),
});

export const getCodeRules = t => ({
  validate: code => code.length === CODE_LENGTH || t('auth.codeIncomplete'),
});
