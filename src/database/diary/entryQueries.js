/**
 * @typedef {object} DiaryEntry
 * @property {string} id
 * @property {'symptom'|'medication'|'note'} type
 * @property {number} occurredAt Epoch milliseconds.
 * @property {number} utcOffsetMin The UTC offset at which it was written.
 * @property {string} date The local date at utcOffsetMin.
 * @property {string} title
 * @property {string} body
 * @property {?number} severity
 * @property {?string} dose
 */
import { ENTRY_TYPES } from '../../utils/diary/entries';
import { getQueryTerms } from './searchTerms';

const PAGE_SIZE = 20;
const FREQUENCY_SAMPLE_SIZE = 50;
const FIRST_CURSOR = { occurredAt: Number.MAX_SAFE_INTEGER, entryKey: 0 };

const ENTRY_COLUMNS = `entry_key AS entryKey, id, type, occurred_at AS occurredAt,
  utc_offset_min AS utcOffsetMin, local_date AS date, title, body, severity, dose,
  created_at AS createdAt, updated_at AS updatedAt`;
const BEFORE_CURSOR = '(occurred_at, entry_key) < (?, ?)';
const NEWEST_FIRST = 'ORDER BY occurred_at DESC, entry_key DESC';

const selectEntries = async (database, clauses, params) => {
  const sql = `SELECT ${ENTRY_COLUMNS} FROM entries ${clauses}`;
  return (await database.execute(sql, params)).rows;
};

/** Returns the newest `limit` entries before `cursor`; a null `type` is any type. */
export const listEntries = (
  database,
  { type = null, cursor = FIRST_CURSOR, limit = PAGE_SIZE },
) =>
  selectEntries(
    database,
    `WHERE ${type ? 'type = ? AND' : ''} ${BEFORE_CURSOR}
     ${NEWEST_FIRST} LIMIT ?`,
    [...(type ? [type] : []), cursor.occurredAt, cursor.entryKey, limit],
  );

/** Orders terms by their match count in type. The count is capped to bound its cost. */
const sortByFrequency = async (database, { terms, type }) => {
  const { rows } = await database.execute(
    `SELECT queried.value AS term FROM json_each(?) AS queried ORDER BY (
       SELECT count(*) FROM (
         SELECT 1 FROM entry_terms
         WHERE term = queried.value AND entry_terms.type = ?
         LIMIT ${FREQUENCY_SAMPLE_SIZE}
       )
     )`,
    [JSON.stringify(terms), type],
  );
  return rows.map(row => row.term);
};

const HAS_TERM = `AND EXISTS (
  SELECT 1 FROM entry_terms
  WHERE (term, type, occurred_at, entry_key) =
    (?, candidate.type, candidate.occurred_at, candidate.entry_key)
)`;

/** Scans the rarest term's index range and probes the index for the others. */
const findMatchingKeys = async (database, { terms, type, cursor }) => {
  const [rarestTerm, ...otherTerms] =
    terms.length > 1 ? await sortByFrequency(database, { terms, type }) : terms;
  const { rows } = await database.execute(
    `SELECT entry_key FROM entry_terms AS candidate
     WHERE term = ? AND type = ? AND ${BEFORE_CURSOR}
       ${otherTerms.map(() => HAS_TERM).join(' ')}
     ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`,
    [rarestTerm, type, cursor.occurredAt, cursor.entryKey, ...otherTerms],
  );
  return rows.map(row => row.entry_key);
};

const searchEntries = async (database, { terms, type, cursor }) => {
  const keysOfTypes = await Promise.all(
    (type ? [type] : ENTRY_TYPES).map(searchedType =>
      findMatchingKeys(database, { terms, type: searchedType, cursor }),
    ),
  );
  return selectEntries(
    database,
    `WHERE entry_key IN (SELECT value FROM json_each(?))
     ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`,
    [JSON.stringify(keysOfTypes.flat())],
  );
};

/**
 * Returns `{entries, nextCursor}`, newest first. An entry matches `searchText`
 * when each of its words starts a word of the title, dose or body.
 */
export const readEntryPage = async (
  database,
  { type = null, searchText = '', cursor = FIRST_CURSOR } = {},
) => {
  const terms = getQueryTerms(searchText);
  const entries = await (terms.length > 0
    ? searchEntries(database, { terms, type, cursor })
    : listEntries(database, { type, cursor }));
  const lastEntry = entries[PAGE_SIZE - 1];
  return {
    entries,
    nextCursor: lastEntry
      ? { occurredAt: lastEntry.occurredAt, entryKey: lastEntry.entryKey }
      : null,
  };
};

export const findEntry = async (database, id) =>
  (await selectEntries(database, 'WHERE id = ?', [id]))[0] ?? null;

/** Returns the entries from startDate to endDate inclusive, newest first. */
export const listEntriesInRange = (database, { startDate, endDate }) =>
  selectEntries(database, `WHERE local_date BETWEEN ? AND ? ${NEWEST_FIRST}`, [
    startDate,
    endDate,
  ]);

/** Returns `{firstDate, lastDate}`, both null for an empty diary. */
export const readDateBounds = async database => {
  const { rows } = await database.execute(
    `SELECT (SELECT min(local_date) FROM entries) AS firstDate,
            (SELECT max(local_date) FROM entries) AS lastDate`,
  );
  return rows[0];
};
