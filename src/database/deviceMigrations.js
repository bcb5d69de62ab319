/** Schema versions of an account's device database. Append; never edit a released entry. */
export const DEVICE_MIGRATIONS = [
  [
    'CREATE TABLE query_cache (query_hash TEXT PRIMARY KEY, dehydrated_query TEXT NOT NULL)',
    'CREATE TABLE preferences (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
    'CREATE TABLE calendar_links (event_id TEXT PRIMARY KEY, visit_id TEXT NOT NULL, calendar_id TEXT NOT NULL)',
    'CREATE TABLE document_copies (document_id TEXT PRIMARY KEY, version INTEGER NOT NULL, mime_type TEXT NOT NULL, file_name TEXT NOT NULL)',
    'CREATE TABLE pending_openings (document_id TEXT NOT NULL, version INTEGER NOT NULL, opened_at TEXT NOT NULL, PRIMARY KEY (document_id, version))',
  ],
];
