import { toWallClockAtOffset } from '../../utils/timeZones';
import { getEntryTerms } from './searchTerms';

const deleteTerms = (transaction, id) =>
  transaction.execute(
    `DELETE FROM entry_terms
     WHERE entry_key = (SELECT entry_key FROM entries WHERE id = ?)`,
    [id],
  );

const insertTerms = (transaction, entry) =>
  transaction.execute(
    `INSERT INTO entry_terms (term, type, occurred_at, entry_key)
     SELECT terms.value, entries.type, entries.occurred_at, entries.entry_key
     FROM entries, json_each(?) AS terms WHERE entries.id = ?`,
    [JSON.stringify(getEntryTerms(entry)), entry.id],
  );

const getColumnValues = entry => [
  entry.type,
  entry.occurredAt,
  entry.utcOffsetMin,
  toWallClockAtOffset(entry.occurredAt, entry.utcOffsetMin).date,
  entry.title,
  entry.body,
  entry.severity,
  entry.dose,
];

export const insertEntry = async (transaction, entry, now) => {
  await transaction.execute(
    `INSERT INTO entries (type, occurred_at, utc_offset_min, local_date, title,
       body, severity, dose, created_at, updated_at, id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...getColumnValues(entry), now, now, entry.id],
  );
  await insertTerms(transaction, entry);
};

export const updateEntry = async (transaction, entry, now) => {
  await deleteTerms(transaction, entry.id);
  await transaction.execute(
    `UPDATE entries SET type = ?, occurred_at = ?, utc_offset_min = ?,
       local_date = ?, title = ?, body = ?, severity = ?, dose = ?, updated_at = ?
     WHERE id = ?`,
    [...getColumnValues(entry), now, entry.id],
  );
  await insertTerms(transaction, entry);
};

export const deleteEntry = async (transaction, id) => {
  await deleteTerms(transaction, id);
  await transaction.execute('DELETE FROM entries WHERE id = ?', [id]);
};
