/**
 * Compares and merges the editable content of a visit: an object with the
 * CONTENT_FIELDS of the API's Visit. A whole visit is valid content.
 */
import { toEpochMs } from '../timeZones';

export const MAX_DURATION_MIN = 24 * 60;

const CONTENT_FIELDS = [
  'title',
  'startsAt',
  'durationMin',
  'location',
  'status',
  'directionsDocId',
  'instructions',
];
const NOTIFYING_FIELDS = [
  'title',
  'startsAt',
  'durationMin',
  'location',
  'instructions',
];
const CLOSED_STATUSES = ['cancelled', 'completed', 'missed'];

const isSameInstruction = (first, second) =>
  first.text === second.text &&
  first.remindOffsetMin === second.remindOffsetMin;

const isSameValue = (name, first, second) => {
  if (name === 'startsAt') {
    return toEpochMs(first) === toEpochMs(second);
  }
  if (name === 'instructions') {
    return (
      first.length === second.length &&
      first.every((row, index) => isSameInstruction(row, second[index]))
    );
  }
  return first === second;
};

export const listChangedFields = (before, after) =>
  CONTENT_FIELDS.filter(name => !isSameValue(name, before[name], after[name]));

const pickFields = (content, names) =>
  Object.fromEntries(names.map(name => [name, content[name]]));

/** Returns the body of the PATCH that turns visit into content, without `version`. */
export const getVisitChanges = (visit, content) => {
  const changes = pickFields(content, listChangedFields(visit, content));
  // A new startsAt sets `rescheduled` unless the request names a closed status.
  return changes.startsAt && CLOSED_STATUSES.includes(content.status)
    ? { ...changes, status: content.status }
    : changes;
};

/** Returns whether saving content over visit sends the participant a notification. */
export const isNotifyingChange = (visit, content) =>
  listChangedFields(visit, content).some(
    name =>
      NOTIFYING_FIELDS.includes(name) ||
      (name === 'status' &&
        [visit.status, content.status].includes('cancelled')),
  );

const mergeInstructions = (baseRows, editedRows, latestRows) => {
  const findById = (rows, { id }) => rows.find(row => row.id === id);
  const isUnedited = row => {
    const baseRow = findById(baseRows, row);
    return Boolean(baseRow) && isSameInstruction(baseRow, row);
  };
  const ownRows = editedRows.filter(row => !isUnedited(row));
  const keptRows = latestRows
    .filter(row => !findById(baseRows, row) || findById(editedRows, row))
    .map(row => findById(ownRows, row) ?? row);
  // These lose their id: the row is new, or the server has since deleted it.
  const addedRows = ownRows
    .filter(row => !keptRows.some(kept => isSameInstruction(kept, row)))
    .map(({ text, remindOffsetMin }) => ({ text, remindOffsetMin }));
  return [...keptRows, ...addedRows];
};

/** Returns the content of latest with the edits that turned base into edited applied on top. */
export const mergeVisitContent = (base, edited, latest) => ({
  ...pickFields(latest, CONTENT_FIELDS),
  ...pickFields(edited, listChangedFields(base, edited)),
  instructions: mergeInstructions(
    base.instructions,
    edited.instructions,
    latest.instructions,
  ),
});

/** Returns whether date is outside the visit's protocol window, if it has one. */
export const isOutsideWindow = ({ windowStart, windowEnd }, date) =>
  Boolean(windowStart && date) && (date < windowStart || date > windowEnd);
