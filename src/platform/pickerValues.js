// The native pickers exchange instants. They run in UTC, which has no DST, so
// every wall-clock value maps to exactly one instant and back.
const TIME_MODE_DATE = '2000-01-01';

const toPickerDate = (mode, value) =>
  new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `${TIME_MODE_DATE}T${value}:00Z`,
  );

/** Returns the library props for wall-clock `value` and inclusive date bounds. */
export const getPickerProps = ({ mode, value, minimumDate, maximumDate }) => ({
  mode,
  timeZoneName: 'UTC',
  value: toPickerDate(mode, value),
  minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00Z`) : undefined,
  maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59Z`) : undefined,
});

export const toWallClockValue = (mode, pickerDate) =>
  mode === 'date'
    ? pickerDate.toISOString().slice(0, 10)
    : pickerDate.toISOString().slice(11, 16);

/** Limits a 'YYYY-MM-DD' `value` to the optional inclusive bounds. */
export const clampToBounds = (value, { minimumDate, maximumDate }) => {
  if (minimumDate && value < minimumDate) {
    return minimumDate;
  }
  return maximumDate && value > maximumDate ? maximumDate : value;
};
