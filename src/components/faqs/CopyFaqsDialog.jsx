import { useTranslation } from 'react-i18next';

import { useCopyFaqs } from '../../hooks/studies/useFaqs';
import { useStudies } from '../../hooks/studies/useStudies';
import { getErrorMessage } from '../../utils/errorMessages';
import { CardGroup, Dialog, ListRow, Notice, useToast } from '../common';
import QueryView from '../query/QueryView';

const CopyFaqsDialog = ({ studyId, visible, onDismiss }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const studiesQuery = useStudies();
  const copyFaqs = useCopyFaqs();

  const handleCopy = sourceStudyId =>
    copyFaqs.mutate(
      { studyId, sourceStudyId },
      {
        onSuccess: copies => {
          onDismiss();
          showToast(t('faqs.admin.copied', { count: copies.length }));
        },
      },
    );

  const renderStudies = studies => {
    const otherStudies = studies.filter(study => study.id !== studyId);
    return otherStudies.length === 0 ? (
      <Notice message={t('faqs.admin.noOtherStudy')} />
    ) : (
      <CardGroup>
        {otherStudies.map(study => (
          <ListRow
            key={study.id}
            icon="flask-outline"
            title={study.name}
            disabled={copyFaqs.isPending}
            onPress={() => handleCopy(study.id)}
          />
        ))}
      </CardGroup>
    );
  };

  return (
    <Dialog
      visible={visible}
      title={t('faqs.admin.copy')}
      message={t('faqs.admin.copyMessage')}
      onDismiss={onDismiss}
    >
      {copyFaqs.isError && (
        <Notice tone="error" message={getErrorMessage(copyFaqs.error)} />
      )}
      <QueryView query={studiesQuery} rowCount={2}>
        {renderStudies}
      </QueryView>
    </Dialog>
  );
};

export default CopyFaqsDialog;
