import { i18n } from '../i18n';

/** Returns react-hook-form rules for text of at most maxLength code points after trimming. */
export const createTextRules = (maxLength, { isOptional = false } = {}) => ({
  validate: text => {
    const { length } = Array.from(text.trim());
    if (length > maxLength) {
      return i18n.t('common.tooLong', { max: maxLength });
    }
    return isOptional || length > 0 || i18n.t('common.required');
  },
});
