import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common';
import { usePlatform } from '../../contexts/PlatformContext';
import { exportPdf } from '../../services/diary/exportPdf';
import { logError } from '../../utils/logError';
import { useMe } from '../account/useMe';
import { useFormatters } from '../useFormatters';

/** Returns a function that shares `{entries, range}` as a PDF, or shows a toast. */
export const useExportPdf = () => {
  const { t } = useTranslation();
  const platform = usePlatform();
  const participant = useMe();
  const formatters = useFormatters();
  const showToast = useToast();

  return async ({ entries, range }) => {
    const now = Date.now();
    try {
      await exportPdf(platform, {
        participant,
        entries,
        range,
        now,
        formatters,
      });
    } catch (error) {
      logError('exportPdf', error);
      showToast(t('diary.share.exportFailed'), { tone: 'error' });
    }
  };
};
