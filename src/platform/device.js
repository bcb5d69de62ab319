import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

/** Reads system settings on each call: Hermes caches the launch time zone. */
export const device = {
  getTimeZone,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
};
