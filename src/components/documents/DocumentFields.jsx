import { useTranslation } from 'react-i18next';

import {
  CATEGORIES,
  MAX_TITLE_LENGTH,
  getCategoryLabel,
} from '../../utils/documents';
import { createTextRules } from '../../utils/textRules';
import { FormSelectField, FormTextField } from '../common';

/** The form's `title` and `category` values. */
const DocumentFields = ({ control, disabled }) => {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        {...{ control, disabled }}
        name="title"
        label={t('documents.admin.title')}
        rules={createTextRules(MAX_TITLE_LENGTH)}
      />
      <FormSelectField
        {...{ control, disabled }}
        name="category"
        label={t('documents.admin.category')}
        options={CATEGORIES.map(value => ({
          value,
          label: getCategoryLabel(value),
        }))}
        rules={{ required: t('documents.admin.categoryRequired') }}
      />
    </>
  );
};

export default DocumentFields;
