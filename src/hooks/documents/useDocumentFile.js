import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { isCopyCurrent } from '../../utils/documents';
import { useIsOffline } from '../useIsOffline';
import {
  useDocumentCache,
  useDocumentCopies,
  useDocumentDownload,
} from './useDocumentCache';

/**
 * Downloads document.version unless it is saved, and returns what to display.
 * `copy` is another version only if this one cannot be downloaded; it is undefined
 * while `isLoading`, and when nothing is saved.
 */
export const useDocumentFile = document => {
  const { files } = usePlatform();
  const { copyStore } = useDocumentCache();
  const copies = useDocumentCopies();
  const download = useDocumentDownload(document);
  const isOffline = useIsOffline();
  const [attemptedVersion, setAttemptedVersion] = useState(null);

  const savedCopy = copies?.[document.id];
  const isCurrent = isCopyCurrent(savedCopy, document);
  const shouldDownload = copies !== null && !isCurrent && !isOffline;

  const startDownload = useEffectEvent(async () => {
    await download.start();
    setAttemptedVersion(document.version);
  });
  useEffect(() => {
    if (shouldDownload) {
      startDownload();
    }
  }, [shouldDownload, document.id, document.version]);

  const isLoading =
    copies === null ||
    (download.isActive && !isOffline) ||
    (shouldDownload && attemptedVersion !== document.version);
  const copy = useMemo(
    () =>
      savedCopy && {
        ...savedCopy,
        uri: files.toUri(copyStore.getPath(savedCopy.fileName)),
      },
    [savedCopy, files, copyStore],
  );
  return { copy: isLoading ? undefined : copy, isLoading, download };
};
