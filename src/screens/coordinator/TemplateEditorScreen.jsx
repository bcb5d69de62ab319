import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import DeleteButton from '../../components/forms/DeleteButton';
import SaveFooter from '../../components/forms/SaveFooter';
import TemplateFields from '../../components/protocol/TemplateFields';
import QueryScreen from '../../components/query/QueryScreen';
import { useStudy } from '../../hooks/studies/useStudies';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import {
  useDeleteVisitTemplate,
  useSaveVisitTemplate,
} from '../../hooks/visits/useProtocol';
import { setFormErrors } from '../../utils/errorMessages';
import {
  createTemplateFormValues,
  toTemplateFields,
  toTemplateFormValues,
} from '../../utils/visits/templateForm';

const SERVER_FIELD_NAMES = ['title', 'location', 'directionsDocId'];

const TemplateEditor = ({ title, study, template, previousTemplate }) => {
  const { t } = useTranslation();
  const saveTemplate = useSaveVisitTemplate(template);
  const deleteTemplate = useDeleteVisitTemplate();
  const form = useForm({
    defaultValues: template
      ? toTemplateFormValues(template)
      : createTemplateFormValues(previousTemplate),
  });
  const closeEditor = useCloseEditor(form.formState.isDirty);

  const handleSave = form.handleSubmit(values =>
    saveTemplate
      .mutateAsync({ studyId: study.id, ...toTemplateFields(values) })
      .then(
        () => closeEditor(t('protocol.saved')),
        error => setFormErrors(form.setError, error, SERVER_FIELD_NAMES),
      ),
  );

  const handleDelete = async () => {
    await deleteTemplate.mutateAsync(template.id);
    closeEditor(t('protocol.deleted'));
  };

  return (
    <Screen
      title={title}
      actions={
        template && (
          <DeleteButton
            label={t('protocol.delete')}
            title={t('protocol.deleteTitle')}
            message={t('protocol.deleteMessage', { title: template.title })}
            onDelete={handleDelete}
          />
        )
      }
      footer={
        <SaveFooter
          control={form.control}
          label={t('common.save')}
          onPress={handleSave}
        />
      }
    >
      <TemplateFields form={form} study={study} />
    </Screen>
  );
};

const TemplateEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { studyId, ...editorProps } = route.params;
  const title = t(editorProps.template ? 'protocol.edit' : 'protocol.add');
  return (
    <QueryScreen query={useStudy(studyId)} title={title}>
      {study => <TemplateEditor title={title} study={study} {...editorProps} />}
    </QueryScreen>
  );
};

export default TemplateEditorScreen;
