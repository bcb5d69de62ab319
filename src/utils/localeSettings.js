import { SUPPORTED_LANGUAGES } from '../i18n';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const findSupportedLanguage = languageTags =>
  languageTags
    .map(languageTag => languageTag.split('-')[0])
    .find(language => SUPPORTED_LANGUAGES.includes(language)) ?? 'en';

/**
 * Reads the phone's current zone and locale.
 *
 * @param device The platform's device adapter.
 * @param {?string} selectedLanguage The choice in Settings; null follows the phone.
 */
export const readLocaleSettings = (device, selectedLanguage) => {
  const languageTags = device.getLanguageTags();
  const region = languageTags[0].split('-').pop();
  return {
    language: selectedLanguage ?? findSupportedLanguage(languageTags),
    timeZone: device.getTimeZone(),
    is24Hour: device.uses24HourClock(),
    isMonthFirst: MONTH_FIRST_REGIONS.includes(region),
  };
};
