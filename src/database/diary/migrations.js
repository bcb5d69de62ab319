/**
 * The diary's schema versions. Append a migration; never edit a released one.
 *
 * Instants are epoch milliseconds. `local_date` is the date at `utc_offset_min`,
 * the offset at which the entry was written. `entry_terms` is the search index:
 * an ordinary table, because op-sqlite offers only FTS5 and sql.js only FTS3,
 * and neither returns matches in `occurred_at` order without sorting them all.
 */
export const DIARY_MIGRATIONS = [
  [
    `CREATE TABLE entries (
      entry_key INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      type TEXT NOT NULL CHECK (type IN ('symptom', 'medication', 'note')),
      occurred_at INTEGER NOT NULL,
      utc_offset_min INTEGER NOT NULL,
      local_date TEXT NOT NULL,
      title TEXT NOT NULL,
      body TEXT NOT NULL,
      severity INTEGER CHECK (severity BETWEEN 1 AND 5),
      dose TEXT,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    )`,
    'CREATE INDEX entries_by_time ON entries (occurred_at)',
    'CREATE INDEX entries_by_type ON entries (type, occurred_at)',
    'CREATE INDEX entries_by_date ON entries (local_date)',
    `CREATE TABLE entry_terms (
      term TEXT NOT NULL,
      type TEXT NOT NULL,
      occurred_at INTEGER NOT NULL,
      entry_key INTEGER NOT NULL,
      PRIMARY KEY (term, type, occurred_at, entry_key)
    ) WITHOUT ROWID`,
  ],
  [
    `CREATE TABLE drafts (
      id TEXT PRIMARY KEY,
      form_values TEXT NOT NULL
    )`,
  ],
];
