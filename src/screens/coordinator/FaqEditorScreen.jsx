import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilterPills, FormTextField, Screen } from '../../components/common';
import DeleteButton from '../../components/forms/DeleteButton';
import SaveFooter from '../../components/forms/SaveFooter';
import {
  useDeleteFaq,
  useSaveFaq,
  useStudyFaqs,
} from '../../hooks/studies/useFaqs';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { setFormErrors } from '../../utils/errorMessages';
import { createTextRules } from '../../utils/textRules';

const FIELD_NAMES = ['question', 'answer', 'category'];

const FaqFields = ({ form, studyId }) => {
  const { t } = useTranslation();
  const { data: faqs = [] } = useStudyFaqs(studyId);
  const categories = new Set([
    t('faqs.general'),
    ...faqs.map(faq => faq.category),
  ]);
  const { control, setFocus, setValue, watch } = form;

  return (
    <>
      <FormTextField
        control={control}
        name="question"
        label={t('faqs.admin.question')}
        rules={createTextRules(200)}
        nextField="answer"
        setFocus={setFocus}
      />
      <FormTextField
        control={control}
        name="answer"
        label={t('faqs.admin.answer')}
        rules={createTextRules(4000)}
        multiline
      />
      <FormTextField
        control={control}
        name="category"
        label={t('faqs.admin.category')}
        rules={createTextRules(60)}
      />
      <FilterPills
        label={t('faqs.admin.usedCategories')}
        options={[...categories].map(value => ({ value, label: value }))}
        value={watch('category')}
        onChange={value =>
          setValue('category', value, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </>
  );
};

const FaqEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { studyId, faq } = route.params;
  const saveFaq = useSaveFaq(faq);
  const deleteFaq = useDeleteFaq();
  const form = useForm({
    defaultValues: {
      question: faq?.question ?? '',
      answer: faq?.answer ?? '',
      category: faq?.category ?? t('faqs.general'),
    },
  });
  const closeEditor = useCloseEditor(form.formState.isDirty);

  const handleSave = form.handleSubmit(values =>
    saveFaq.mutateAsync({ studyId, ...values }).then(
      () => closeEditor(t('faqs.admin.saved')),
      error => setFormErrors(form.setError, error, FIELD_NAMES),
    ),
  );

  const handleDelete = async () => {
    await deleteFaq.mutateAsync(faq.id);
    closeEditor(t('faqs.admin.deleted'));
  };

  return (
    <Screen
      title={t(faq ? 'faqs.admin.edit' : 'faqs.admin.add')}
      actions={
        faq && (
          <DeleteButton
            label={t('faqs.admin.delete')}
            title={t('faqs.admin.deleteTitle')}
            message={t('faqs.admin.deleteMessage', { question: faq.question })}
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
      <FaqFields form={form} studyId={studyId} />
    </Screen>
  );
};

export default FaqEditorScreen;
