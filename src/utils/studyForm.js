const NULLABLE_FIELDS = ['contactPhone', 'contactEmail', 'emergencyPhone'];

/** Returns the study form's values for a study, or for the part of one that is known. */
export const toStudyValues = study => ({
  name: study.name ?? '',
  sponsorRef: study.sponsorRef ?? '',
  timezone: study.timezone,
  ...Object.fromEntries(NULLABLE_FIELDS.map(name => [name, study[name] ?? ''])),
  visitRemindersEnabled: study.visitRemindersEnabled ?? false,
});

const toApiValue = (name, value) => {
  if (typeof value !== 'string') {
    return value;
  }
  return NULLABLE_FIELDS.includes(name) ? value.trim() || null : value.trim();
};

/** Returns the request body for the study form's values, or for fieldNames only. */
export const toStudyBody = (values, fieldNames = Object.keys(values)) =>
  Object.fromEntries(
    fieldNames.map(name => [name, toApiValue(name, values[name])]),
  );
