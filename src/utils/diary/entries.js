import { groupByKey } from '../collections';
import { normalizeSearchText } from '../searchText';
import { toWallClockAtOffset } from '../timeZones';

export const ENTRY_TYPES = ['symptom', 'medication', 'note'];
export const MAX_SEVERITY = 5;
export const MAX_LENGTHS = { title: 120, dose: 120, body: 5000 };

/** Returns the {date, time} that the phone showed where the entry was written. */
export const getEntryWallClock = ({ occurredAt, utcOffsetMin }) =>
  toWallClockAtOffset(occurredAt, utcOffsetMin);

/** Returns 'Severe, 4 of 5', the dose, or null for an entry with neither. */
export const describeSeverityOrDose = ({ severity, dose }, t) =>
  severity
    ? t('diary.severity.summary', {
        severity,
        name: t(`diary.severity.names.${severity}`),
      })
    : dose;

/** Keeps the first of the entries that share a title and dose. */
export const removeRepeatedEntries = entries => {
  const entriesByKey = groupByKey(entries, ({ title, dose }) =>
    normalizeSearchText(`${title} ${dose ?? ''}`),
  );
  return Array.from(entriesByKey.values(), ([firstEntry]) => firstEntry);
};

/** Returns list rows: a `{date}` row before each day's `{entry}` rows. */
export const groupEntriesByDay = entries =>
  entries.flatMap((entry, index) => {
    const entryRow = { id: entry.id, type: 'entry', entry };
    return entry.date === entries[index - 1]?.date
      ? [entryRow]
      : [{ id: `day:${entry.id}`, type: 'day', date: entry.date }, entryRow];
  });
