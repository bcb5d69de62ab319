const getProcessSettings = () => {
  const { timeZone, locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return { timeZone, languageTags: [locale], is24Hour: !hour12 };
};

/** Like the system, the setters notify nobody: the app re-reads on foreground. */
export const createDevice = initialSettings => {
  const settings = { ...getProcessSettings(), ...initialSettings };
  return {
    getTimeZone: () => settings.timeZone,
    getLanguageTags: () => settings.languageTags,
    uses24HourClock: () => settings.is24Hour,

    // Test controls
    setTimeZone: timeZone => {
      settings.timeZone = timeZone;
    },
    setLanguageTags: languageTags => {
      settings.languageTags = languageTags;
    },
    set24HourClock: is24Hour => {
      settings.is24Hour = is24Hour;
    },
  };
};
