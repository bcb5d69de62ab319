import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  createDocument,
  createDocumentVersion,
  updateDocument,
} from '../../api/documents';
import { setFormErrors } from '../../utils/errorMessages';
import { useAccountMutation } from '../useAccountMutation';
import { useCloseEditor } from '../useCloseEditor';
import { DOCUMENT_RESOURCES } from './useStudyDocuments';

// A repeated create returns the first attempt's row, which lacks later edits.
const createDocumentWithEdits = async (http, upload) => {
  const { id, title, category } = upload;
  const saved = await createDocument(http, upload);
  if (saved.title !== title.trim() || saved.category !== category) {
    await updateDocument(http, { id, title, category });
  }
};

const useUpload = (mutationFn, { formState, setError }) => {
  const { t } = useTranslation();
  const closeEditor = useCloseEditor(formState.isDirty);
  const mutation = useAccountMutation({
    mutationFn,
    invalidates: DOCUMENT_RESOURCES,
  });
  // One id for every attempt, so that a retry after a lost response adds nothing.
  const [id] = useState(() => createUuid());
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const showError = error =>
    error.code === 'id_conflict'
      ? setError('root', { message: t('documents.admin.alreadyUploaded') })
      : setFormErrors(setError, error, ['file', 'title']);

  const sendUpload = async ({ file, ...fields }) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      await mutation.mutateAsync({
        id,
        ...fields,
        file: file.formValue,
        signal,
        onProgress: setProgress,
      });
      closeEditor(t('documents.admin.uploaded'));
    } catch (error) {
      if (!signal.aborted) {
        showError(error);
      }
    }
  };

  const cancelUpload = () => controllerRef.current.abort();

  return {
    isActive: mutation.isPending,
    progress,
    send: sendUpload,
    cancel: cancelUpload,
  };
};

/** `send(fields)` uploads the picked `fields.file`, then closes the screen or shows the error in form. */
export const useDocumentUpload = form =>
  useUpload(createDocumentWithEdits, form);

export const useVersionUpload = form => useUpload(createDocumentVersion, form);
