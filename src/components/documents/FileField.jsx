import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../contexts/PlatformContext';
import { formatFileSize, getFileSizeError } from '../../utils/documents';
import { logError } from '../../utils/logError';
import { Field, ListCard, useToast } from '../common';

/** Removes the picker's temporary copy once it is replaced or the form closes. */
const useRemovalOnRelease = path => {
  const { files } = usePlatform();
  useEffect(
    () => () => {
      if (path) {
        files.remove(path).catch(error => logError('removePickedFile', error));
      }
    },
    [files, path],
  );
};

/** The form's `file` value: a result of documentPicker.pickFile, or null. */
const FileField = ({ control, disabled, onPick }) => {
  const { t } = useTranslation();
  const { documentPicker } = usePlatform();
  const showToast = useToast();
  const { field, fieldState } = useController({
    control,
    name: 'file',
    rules: {
      required: t('documents.admin.fileRequired'),
      validate: getFileSizeError,
    },
  });
  const file = field.value;
  useRemovalOnRelease(file?.path);

  const pickFile = async () => {
    try {
      const pickedFile = await documentPicker.pickFile();
      if (pickedFile) {
        field.onChange(pickedFile);
        onPick?.(pickedFile);
      }
    } catch (error) {
      logError('pickFile', error);
      showToast(t('documents.admin.pickFailed'), { tone: 'error' });
    }
  };

  const rowProps = file
    ? {
        icon: 'document-attach-outline',
        title: file.name,
        subtitle: t('documents.admin.changeFile', {
          size: formatFileSize(file.sizeBytes),
        }),
      }
    : {
        icon: 'cloud-upload-outline',
        title: t('documents.admin.chooseFile'),
        subtitle: t('documents.admin.fileHint'),
      };
  return (
    <Field
      label={t('documents.admin.file')}
      error={getFileSizeError(file) ?? fieldState.error?.message}
    >
      <ListCard {...rowProps} disabled={disabled} onPress={pickFile} />
    </Field>
  );
};

export default FileField;
