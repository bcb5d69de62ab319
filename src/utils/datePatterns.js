import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

const LANGUAGE_NEUTRAL_PATTERNS = {
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  shortMonth: 'MMM',
  dayOfMonth: 'd',
};

const DAY_FIRST_PATTERNS = {
  ...LANGUAGE_NEUTRAL_PATTERNS,
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  dayMonth: 'd MMMM',
  dayMonthYear: 'd MMMM yyyy',
  medium: 'EEE d MMMM',
  mediumWithYear: 'EEE d MMMM yyyy',
  long: 'EEEE d MMMM',
  full: 'EEEE d MMMM yyyy',
};

const MONTH_FIRST_PATTERNS = {
  ...LANGUAGE_NEUTRAL_PATTERNS,
  short: 'MMM d',
  shortWithYear: 'MMM d, yyyy',
  dayMonth: 'MMMM d',
  dayMonthYear: 'MMMM d, yyyy',
  medium: 'EEE, MMMM d',
  mediumWithYear: 'EEE, MMMM d, yyyy',
  long: 'EEEE, MMMM d',
  full: 'EEEE, MMMM d, yyyy',
};

const SPANISH_PATTERNS = {
  ...LANGUAGE_NEUTRAL_PATTERNS,
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  dayMonth: "d 'de' MMMM",
  dayMonthYear: "d 'de' MMMM 'de' yyyy",
  medium: "EEE d 'de' MMMM",
  mediumWithYear: "EEE d 'de' MMMM 'de' yyyy",
  long: "EEEE d 'de' MMMM",
  full: "EEEE d 'de' MMMM 'de' yyyy",
};

/** Returns the date-fns locale and the pattern of each date style. */
export const getDatePatterns = ({ language, isMonthFirst }) => {
  if (language === 'es') {
    return { locale: es, patterns: SPANISH_PATTERNS };
  }
  return {
    locale: enUS,
    patterns: isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS,
  };
};
