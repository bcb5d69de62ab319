import { randomUUID } from 'crypto';

import { insertEntry } from '../../../src/database/diary/entryWrites';
import { HOUR_MS } from '../../../src/utils/timeZones';

const parseOffsetMin = isoString => {
  const [, sign, hours, minutes] = isoString.match(/([+-])(\d\d):(\d\d)$/);
  return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
};

/** Returns a diary entry. `at` is an ISO string with a numeric UTC offset. */
export const createEntry = ({
  at = '2027-03-08T08:10-05:00',
  ...fields
} = {}) => ({
  id: randomUUID(),
  type: 'symptom',
  title: 'Headache',
  body: '',
  severity: null,
  dose: null,
  occurredAt: Date.parse(at),
  utcOffsetMin: parseOffsetMin(at),
  date: at.slice(0, 10),
  ...fields,
});

/** Returns notes titled "Entry 1" to "Entry <count>", an hour apart, the last one newest. */
export const createNumberedEntries = (count, fields) =>
  Array.from({ length: count }, (_, index) => {
    const entry = createEntry({ type: 'note', ...fields });
    const occurredAt = entry.occurredAt - (count - 1 - index) * HOUR_MS;
    return { ...entry, title: `Entry ${index + 1}`, occurredAt };
  });

export const insertEntries = async (transaction, entries) => {
  for (const entry of entries) {
    await insertEntry(transaction, entry, entry.occurredAt);
  }
};
