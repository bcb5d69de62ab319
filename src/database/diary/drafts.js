// A draft is keyed by the id of the entry that it edits; a new entry has none yet.
const NEW_ENTRY_DRAFT_ID = 'new';

const getDraftId = entryId => entryId ?? NEW_ENTRY_DRAFT_ID;

/** Returns the form values stored for entryId, or null. */
export const findDraft = async (database, entryId) => {
  const { rows } = await database.execute(
    'SELECT form_values FROM drafts WHERE id = ?',
    [getDraftId(entryId)],
  );
  return rows.length > 0 ? JSON.parse(rows[0].form_values) : null;
};

/** Returns `{entryId}` of the most recently written draft, or null. */
export const findLatestDraft = async database => {
  const { rows } = await database.execute(
    'SELECT nullif(id, ?) AS entryId FROM drafts ORDER BY rowid DESC LIMIT 1',
    [NEW_ENTRY_DRAFT_ID],
  );
  return rows[0] ?? null;
};

export const writeDraft = (transaction, entryId, formValues) =>
  transaction.execute('REPLACE INTO drafts (id, form_values) VALUES (?, ?)', [
    getDraftId(entryId),
    JSON.stringify(formValues),
  ]);

export const deleteDraft = (transaction, entryId) =>
  transaction.execute('DELETE FROM drafts WHERE id = ?', [getDraftId(entryId)]);
