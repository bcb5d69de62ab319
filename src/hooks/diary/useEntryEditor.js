import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/common';
import {
  removeDraft,
  removeEntry,
  saveDraft,
  saveEntry,
} from '../../services/diary/entries';
import {
  createEmptyFormValues,
  hasUnsavedInput,
  toEntryFields,
  toFormValues,
} from '../../utils/diary/entryForm';
import { logError } from '../../utils/logError';
import { useCloseEditor } from '../useCloseEditor';
import { useFormatters } from '../useFormatters';
import { useDiary, useDiaryLock } from './useDiary';
import { useRefreshDiary } from './useDiaryQueries';

/** Stores each change as a draft. Returns a ref that is set to stop doing so. */
const useDraftAutosave = (form, entry) => {
  const diary = useDiary();
  const refreshDiary = useRefreshDiary();
  const isStoppedRef = useRef(false);

  useEffect(() => {
    const entryId = entry?.id ?? null;
    const subscription = form.watch(values => {
      if (isStoppedRef.current) {
        return;
      }
      const write = hasUnsavedInput(values, entry)
        ? saveDraft(diary, entryId, values)
        : removeDraft(diary, entryId);
      write.catch(error => logError('saveDraft', error));
    });
    return () => {
      subscription.unsubscribe();
      // The list shows whether a draft exists.
      refreshDiary();
    };
  }, [diary, entry, form, refreshDiary]);

  return isStoppedRef;
};

/** The form and actions of the Entry Editor. `entry` is null for a new entry. */
export const useEntryEditor = ({ entry, draft, defaultType }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { timeZone } = useFormatters();
  const diary = useDiary();
  const { isUnlocked } = useDiaryLock();
  const refreshDiary = useRefreshDiary();
  const [errorMessage, setErrorMessage] = useState(null);
  const entryId = entry?.id ?? null;

  const [defaultValues] = useState(() =>
    entry
      ? toFormValues(entry)
      : createEmptyFormValues({ type: defaultType, now: Date.now(), timeZone }),
  );
  const form = useForm({
    defaultValues: draft ?? defaultValues,
    mode: 'onChange',
  });
  const values = useWatch({ control: form.control });
  const isAutosaveStoppedRef = useDraftAutosave(form, entry);

  const discardDraft = () => {
    isAutosaveStoppedRef.current = true;
    removeDraft(diary, entryId).catch(error => logError('removeDraft', error));
  };

  // Leaving the locked screen asks nothing and keeps the draft.
  const closeEditor = useCloseEditor(
    isUnlocked && hasUnsavedInput(values, entry),
    { onDiscard: discardDraft },
  );

  const writeAndClose = async (action, write) => {
    // The keyboard can commit a correction after the tap, which would restore the draft.
    isAutosaveStoppedRef.current = true;
    setErrorMessage(null);
    try {
      await write();
    } catch (error) {
      logError(`${action}Entry`, error);
      isAutosaveStoppedRef.current = false;
      setErrorMessage(t(`diary.editor.${action}Failed`));
      return;
    }
    await refreshDiary();
    closeEditor(t(`diary.editor.${action}Succeeded`));
  };

  const submitEntry = form.handleSubmit(
    validValues =>
      writeAndClose('save', () =>
        saveEntry(diary, entryId, toEntryFields(validValues, timeZone)),
      ),
    () => setErrorMessage(null),
  );

  const confirmDelete = async () => {
    const isConfirmed = await confirm({
      title: t('diary.editor.deleteTitle'),
      message: t('diary.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await writeAndClose('delete', () => removeEntry(diary, entryId));
    }
  };

  return { form, values, errorMessage, submitEntry, confirmDelete };
};
