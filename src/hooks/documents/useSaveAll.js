import { useRef, useState } from 'react';

import { isCopyCurrent } from '../../utils/documents';
import { useDocumentCache } from './useDocumentCache';

/** Downloads documents one after another. `saveAll` resolves to 'saved', 'failed' or 'stopped'. */
export const useSaveAll = () => {
  const { copyStore, downloadStore } = useDocumentCache();
  const [isSaving, setIsSaving] = useState(false);
  const runRef = useRef(null);

  const isSaved = document =>
    isCopyCurrent(copyStore.getState().copies?.[document.id], document);

  const saveAll = async documents => {
    const run = { isStopped: false, documentId: null };
    runRef.current = run;
    setIsSaving(true);
    for (const document of documents) {
      if (!run.isStopped && !isSaved(document)) {
        run.documentId = document.id;
        await downloadStore.start(document);
      }
    }
    setIsSaving(false);
    if (run.isStopped) {
      return 'stopped';
    }
    return documents.every(isSaved) ? 'saved' : 'failed';
  };

  const stopSaving = () => {
    runRef.current.isStopped = true;
    downloadStore.cancel(runRef.current.documentId);
  };

  return { isSaving, saveAll, stopSaving };
};
