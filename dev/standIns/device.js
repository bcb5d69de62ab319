const getProcessSettings = () => {
  const { timeZone, locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return { timeZone, languageTags: [locale], is24Hour: !hour12 };
};

/** Like the system, setTimeZone notifies no listener: the app re-reads on foreground. */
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
  };
};
