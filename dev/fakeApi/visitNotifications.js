import { findById } from './rows';

const APPOINTMENT_FIELDS = ['startsAt', 'durationMin', 'title', 'location'];

const describeInstructions = (before, after) => ({
  instructionTexts: after
    .filter(
      row => JSON.stringify(row) !== JSON.stringify(findById(before, row.id)),
    )
    .map(({ text }) => text),
  removedInstructionTexts: before
    .filter(row => !findById(after, row.id))
    .map(({ text }) => text),
});

const getAppointmentEvent = ({ oldValues, newValues }) => {
  if (oldValues.status === 'cancelled') {
    return 'reinstated';
  }
  if (newValues.startsAt) {
    return 'moved';
  }
  return APPOINTMENT_FIELDS.some(name => name in newValues) ? 'updated' : null;
};

/** The participant knows the visit by its old values, whatever else the edit changes. */
const describeCancellation = oldValues => {
  const details = { event: 'cancelled', changedFields: [] };
  for (const name of APPOINTMENT_FIELDS.filter(field => field in oldValues)) {
    details[name === 'title' ? 'visitTitle' : name] = oldValues[name];
  }
  return { kind: 'appointment_change', details };
};

/** Returns the {kind, details} of the notification that a visit change causes, or null. */
export const describeVisitChange = change => {
  const { oldValues, newValues } = change;
  if (newValues.status === 'cancelled') {
    return describeCancellation(oldValues);
  }
  const event = getAppointmentEvent(change);
  const instructionDetails =
    newValues.instructions &&
    describeInstructions(oldValues.instructions, newValues.instructions);
  if (event) {
    return {
      kind: 'appointment_change',
      details: {
        event,
        previousStartsAt: oldValues.startsAt ?? null,
        changedFields: APPOINTMENT_FIELDS.filter(name => name in newValues),
        ...instructionDetails,
      },
    };
  }
  return instructionDetails
    ? {
        kind: 'instruction',
        details: { event: 'instructions_changed', ...instructionDetails },
      }
    : null;
};
