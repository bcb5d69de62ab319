/**
 * The Entry Editor's values. `date` and `time` are what the user edits;
 * `initialTime` is the {occurredAt, utcOffsetMin} that the form opened with.
 */
import {
  MINUTE_MS,
  findInstants,
  getUtcOffsetMin,
  toEpochMs,
} from '../timeZones';
import { getEntryWallClock } from './entries';

const EDITABLE_FIELDS = [
  'type',
  'title',
  'body',
  'severity',
  'dose',
  'date',
  'time',
];

export const toFormValues = ({ occurredAt, utcOffsetMin, ...entry }) => ({
  type: entry.type,
  title: entry.title,
  body: entry.body,
  severity: entry.severity,
  dose: entry.dose ?? '',
  ...getEntryWallClock({ occurredAt, utcOffsetMin }),
  initialTime: { occurredAt, utcOffsetMin },
});

export const createEmptyFormValues = ({ type, now, timeZone }) =>
  toFormValues({
    type,
    title: '',
    body: '',
    severity: null,
    occurredAt: toEpochMs(now),
    utcOffsetMin: getUtcOffsetMin(now, timeZone),
  });

/**
 * Returns the {occurredAt, utcOffsetMin} of the form's date and time, or null
 * if that time does not exist in timeZone. An entry written at another offset
 * than timeZone's keeps that offset. A repeated time is its first occurrence.
 */
export const resolveEntryTime = ({ date, time, initialTime }, timeZone) => {
  const initialWallClock = getEntryWallClock(initialTime);
  if (date === initialWallClock.date && time === initialWallClock.time) {
    return initialTime;
  }
  const { occurredAt, utcOffsetMin } = initialTime;
  if (utcOffsetMin !== getUtcOffsetMin(occurredAt, timeZone)) {
    const utcMs = toEpochMs(findInstants({ date, time }, 'UTC')[0]);
    return { occurredAt: utcMs - utcOffsetMin * MINUTE_MS, utcOffsetMin };
  }
  const [instant] = findInstants({ date, time }, timeZone);
  return instant
    ? {
        occurredAt: toEpochMs(instant),
        utcOffsetMin: getUtcOffsetMin(instant, timeZone),
      }
    : null;
};

/** Returns 'nonexistentTime', 'futureTime' or null. */
export const findTimeError = (values, { now, timeZone }) => {
  const entryTime = resolveEntryTime(values, timeZone);
  if (!entryTime) {
    return 'nonexistentTime';
  }
  return entryTime.occurredAt > toEpochMs(now) ? 'futureTime' : null;
};

/** Returns the fields to store for valid values, without those of other types. */
export const toEntryFields = (values, timeZone) => ({
  type: values.type,
  title: values.title.trim(),
  body: values.body.trim(),
  severity: values.type === 'symptom' ? values.severity : null,
  dose: (values.type === 'medication' && values.dose.trim()) || null,
  ...resolveEntryTime(values, timeZone),
});

const hasContent = ({ title, body, dose, severity }) =>
  severity !== null || `${title}${body}${dose}`.trim() !== '';

/** Returns whether leaving would lose input. `entry` is null for a new entry. */
export const hasUnsavedInput = (values, entry) => {
  if (!entry) {
    return hasContent(values);
  }
  const savedValues = toFormValues(entry);
  return EDITABLE_FIELDS.some(name => values[name] !== savedValues[name]);
};
