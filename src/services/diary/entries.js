import { v4 as createUuid } from 'uuid';

import {
  deleteDraft,
  findDraft,
  writeDraft,
} from '../../database/diary/drafts';
import { findEntry, listEntries } from '../../database/diary/entryQueries';
import {
  deleteEntry,
  insertEntry,
  updateEntry,
} from '../../database/diary/entryWrites';
import { removeRepeatedEntries } from '../../utils/diary/entries';

const SUGGESTED_TYPES = ['medication', 'symptom'];
const SUGGESTIONS_PER_TYPE = 3;
const SUGGESTION_SAMPLE_SIZE = 100;

const listSuggestions = async database => {
  const suggestions = [];
  for (const type of SUGGESTED_TYPES) {
    const limit = SUGGESTION_SAMPLE_SIZE;
    const entries = await listEntries(database, { type, limit });
    suggestions.push(
      ...removeRepeatedEntries(entries).slice(0, SUGGESTIONS_PER_TYPE),
    );
  }
  return suggestions;
};

/** Returns `{entry, draft, suggestions}`. A null entryId is a new entry. */
export const loadEditorData = (diary, entryId) =>
  diary.read(async database => ({
    entry: entryId && (await findEntry(database, entryId)),
    draft: await findDraft(database, entryId),
    suggestions: entryId ? [] : await listSuggestions(database),
  }));

/** Creates an entry if entryId is null, and removes the draft in the same transaction. */
export const saveEntry = (diary, entryId, fields) =>
  diary.write(async transaction => {
    const writeEntry = entryId ? updateEntry : insertEntry;
    const entry = { ...fields, id: entryId ?? createUuid() };
    await writeEntry(transaction, entry, Date.now());
    await deleteDraft(transaction, entryId);
  });

export const removeEntry = (diary, entryId) =>
  diary.write(async transaction => {
    await deleteEntry(transaction, entryId);
    await deleteDraft(transaction, entryId);
  });

export const saveDraft = (diary, entryId, formValues) =>
  diary.write(transaction => writeDraft(transaction, entryId, formValues));

export const removeDraft = (diary, entryId) =>
  diary.write(transaction => deleteDraft(transaction, entryId));
