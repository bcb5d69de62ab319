import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  Button,
  FilterPills,
  FormTextField,
  HeaderButton,
  Notice,
  OfflineBanner,
  Screen,
  useConfirm,
  useToast,
  useUnsavedChangesGuard,
} from '../../components/common';
import {
  useCreateFaq,
  useDeleteFaq,
  useStudyFaqs,
  useUpdateFaq,
} from '../../hooks/useFaqs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage, setFormErrors } from '../../utils/errorMessages';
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

const DeleteFaqButton = ({ faq, onDeleted }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const deleteFaq = useDeleteFaq();

  const handlePress = async () => {
    const isConfirmed = await confirm({
      title: t('faqs.admin.deleteTitle'),
      message: t('faqs.admin.deleteMessage', { question: faq.question }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteFaq.mutate(faq.id, {
        onSuccess: onDeleted,
        onError: error => showToast(getErrorMessage(error), { tone: 'error' }),
      });
    }
  };

  return (
    <HeaderButton
      icon="trash-outline"
      label={t('faqs.admin.delete')}
      disabled={isOffline}
      onPress={handlePress}
    />
  );
};

const FaqEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { studyId, faq } = route.params;
  const showToast = useToast();
  const isOffline = useIsOffline();
  const createFaq = useCreateFaq();
  const updateFaq = useUpdateFaq();
  const [id] = useState(() => faq?.id ?? createUuid());
  const form = useForm({
    defaultValues: {
      question: faq?.question ?? '',
      answer: faq?.answer ?? '',
      category: faq?.category ?? t('faqs.general'),
    },
  });
  const { errors, isDirty } = form.formState;
  const allowLeave = useUnsavedChangesGuard(isDirty);

  const closeEditor = message => {
    showToast(message);
    allowLeave();
    navigation.goBack();
  };

  const saveFaq = async values => {
    try {
      await (faq
        ? updateFaq.mutateAsync({ id, ...values })
        : createFaq.mutateAsync({ id, studyId, ...values }));
      closeEditor(t('faqs.admin.saved'));
    } catch (error) {
      setFormErrors(form.setError, error, FIELD_NAMES);
    }
  };

  return (
    <Screen
      title={t(faq ? 'faqs.admin.edit' : 'faqs.admin.add')}
      actions={
        faq && (
          <DeleteFaqButton
            faq={faq}
            onDeleted={() => closeEditor(t('faqs.admin.deleted'))}
          />
        )
      }
      footer={
        <>
          {errors.root && <Notice tone="error" message={errors.root.message} />}
          <Button
            label={t('common.save')}
            disabled={isOffline}
            onPress={form.handleSubmit(saveFaq)}
          />
        </>
      }
    >
      {isOffline && <OfflineBanner />}
      <FaqFields form={form} studyId={studyId} />
    </Screen>
  );
};

export default FaqEditorScreen;
