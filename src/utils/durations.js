const MINUTES_BY_UNIT = { days: 24 * 60, hours: 60, minutes: 1 };

/** Returns the text of each of units, largest first, for totalMin; '' stands for zero. */
export const splitDuration = (totalMin, units) => {
  let remainingMin = totalMin;
  return Object.fromEntries(
    units.map(unit => {
      const count = Math.floor(remainingMin / MINUTES_BY_UNIT[unit]);
      remainingMin -= count * MINUTES_BY_UNIT[unit];
      return [unit, count > 0 ? String(count) : ''];
    }),
  );
};

/** Returns the whole number in text: 0 if it is blank, NaN if it is anything else. */
export const parseCount = text => {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
};

/** Returns the minutes in textsByUnit, or NaN if a text is not a whole number. */
export const parseDuration = textsByUnit =>
  Object.entries(textsByUnit).reduce(
    (totalMin, [unit, text]) =>
      totalMin + parseCount(text) * MINUTES_BY_UNIT[unit],
    0,
  );
