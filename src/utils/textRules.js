import { i18n } from '../i18n';

// The server counts code points, whereas String.length counts UTF-16 units.
export const countCharacters = text => Array.from(text).length;

/** Returns true or the error message, as a react-hook-form rule does. */
export const validateMaxLength = (text, max) =>
  countCharacters(text) <= max || i18n.t('common.tooLong', { max });

/** Returns react-hook-form rules for text of at most maxLength code points after trimming. */
export const createTextRules = (
  maxLength,
  { isOptional = false, requiredKey = 'common.required' } = {},
) => ({
  validate: text =>
    text.trim() === ''
      ? isOptional || i18n.t(requiredKey)
      : validateMaxLength(text.trim(), maxLength),
});
