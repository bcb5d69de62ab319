import { CODE_LENGTH } from './codes';
import {
  countCharacters,
  createTextRules,
  validateMaxLength,
} from './textRules';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 120;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const getEmailRules = t => ({
  validate: email =>
    EMAIL_PATTERN.test(email.trim()) || t('errors.fields.invalid_email'),
});

export const NAME_RULES = createTextRules(MAX_NAME_LENGTH, {
  requiredKey: 'auth.nameRequired',
});

export const getCurrentPasswordRules = t => ({
  required: t('auth.passwordRequired'),
});

export const getNewPasswordRules = t => ({
  validate: password =>
    countCharacters(password) < MIN_PASSWORD_LENGTH
      ? t('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH })
      : validateMaxLength(password, MAX_PASSWORD_LENGTH),
});

export const getCodeRules = t => ({
  validate: code => code.length === CODE_LENGTH || t('auth.codeIncomplete'),
});
