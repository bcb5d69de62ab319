import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import AudienceFields from '../../components/documents/AudienceFields';
import DocumentFields from '../../components/documents/DocumentFields';
import FileField from '../../components/documents/FileField';
import UploadFooter from '../../components/documents/UploadFooter';
import { useDocumentUpload } from '../../hooks/documents/useUpload';
import { suggestTitle } from '../../utils/documents';

const DocumentUploadScreen = ({ route }) => {
  const { t } = useTranslation();
  const { studyId } = route.params;
  const form = useForm({
    defaultValues: {
      file: null,
      title: '',
      category: '',
      audience: '',
      enrolment: null,
    },
  });
  const upload = useDocumentUpload(form);
  const { control, formState } = form;
  const fieldProps = { control, disabled: upload.isActive };

  const fillEmptyTitle = file => {
    if (!form.getValues('title').trim()) {
      form.setValue('title', suggestTitle(file.name), {
        shouldValidate: formState.isSubmitted,
      });
    }
  };

  const sendDocument = ({ audience, enrolment, ...fields }) =>
    upload.send({
      ...fields,
      studyId,
      participantId:
        audience === 'wholeStudy' ? undefined : enrolment.participantId,
    });

  return (
    <Screen
      title={t('documents.admin.upload')}
      footer={
        <UploadFooter
          {...{ control, upload }}
          label={t('documents.admin.uploadAndNotify')}
          onPress={form.handleSubmit(sendDocument)}
        />
      }
    >
      <FileField {...fieldProps} onPick={fillEmptyTitle} />
      <DocumentFields {...fieldProps} />
      <AudienceFields {...fieldProps} studyId={studyId} />
    </Screen>
  );
};

export default DocumentUploadScreen;
