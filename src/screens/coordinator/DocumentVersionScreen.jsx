import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard, Notice, Screen } from '../../components/common';
import FileField from '../../components/documents/FileField';
import UploadFooter from '../../components/documents/UploadFooter';
import { useVersionUpload } from '../../hooks/documents/useUpload';
import { CATEGORY_APPEARANCES, describeAudience } from '../../utils/documents';

const DocumentVersionScreen = ({ route }) => {
  const { t } = useTranslation();
  const { document } = route.params;
  const form = useForm({ defaultValues: { file: null } });
  const upload = useVersionUpload(form);
  const { control } = form;

  const sendVersion = ({ file }) =>
    upload.send({ documentId: document.id, file });

  return (
    <Screen
      title={t('documents.admin.newVersion')}
      footer={
        <UploadFooter
          {...{ control, upload }}
          label={t('documents.admin.uploadAndNotify')}
          onPress={form.handleSubmit(sendVersion)}
        />
      }
    >
      <ListCard
        {...CATEGORY_APPEARANCES[document.category]}
        title={document.title}
        subtitle={describeAudience(document)}
      />
      <FileField control={control} disabled={upload.isActive} />
      <Notice
        message={t('documents.admin.newVersionNote', {
          version: document.version,
        })}
      />
    </Screen>
  );
};

export default DocumentVersionScreen;
