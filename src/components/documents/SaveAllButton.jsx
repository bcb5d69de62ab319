import { useTranslation } from 'react-i18next';

import { useSaveAll } from '../../hooks/documents/useSaveAll';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, useToast } from '../common';

const SaveAllButton = ({ documents }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { isSaving, saveAll, stopSaving } = useSaveAll();

  const saveAndReport = async () => {
    const outcome = await saveAll(documents);
    if (outcome === 'saved') {
      showToast(t('documents.saveAll.saved'));
    } else if (outcome === 'failed') {
      showToast(t('documents.saveAll.failed'), { tone: 'error' });
    }
  };

  return isSaving ? (
    <Button
      variant="outline"
      icon="stop-circle-outline"
      label={t('documents.saveAll.stop')}
      onPress={stopSaving}
    />
  ) : (
    <Button
      variant="tonal"
      icon="download-outline"
      label={t('documents.saveAll.start')}
      disabled={isOffline}
      onPress={() => {
        saveAndReport();
      }}
    />
  );
};

export default SaveAllButton;
