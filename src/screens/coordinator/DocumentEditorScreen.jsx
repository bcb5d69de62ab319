import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import DocumentFields from '../../components/documents/DocumentFields';
import SaveFooter from '../../components/forms/SaveFooter';
import { useUpdateDocument } from '../../hooks/documents/useStudyDocuments';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { setFormErrors } from '../../utils/errorMessages';

const DocumentEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, title, category } = route.params.document;
  const update = useUpdateDocument();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { title, category },
  });
  const closeEditor = useCloseEditor(formState.isDirty);

  const saveDocument = async values => {
    try {
      await update.mutateAsync({ id, ...values });
      closeEditor(t('documents.admin.saved'));
    } catch (error) {
      setFormErrors(setError, error, ['title']);
    }
  };

  return (
    <Screen
      title={t('documents.admin.edit')}
      footer={
        <SaveFooter
          control={control}
          label={t('common.save')}
          onPress={handleSubmit(saveDocument)}
        />
      }
    >
      <DocumentFields control={control} />
    </Screen>
  );
};

export default DocumentEditorScreen;
