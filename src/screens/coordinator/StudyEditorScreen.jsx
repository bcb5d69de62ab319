import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Screen } from '../../components/common';
import SaveFooter from '../../components/forms/SaveFooter';
import QueryScreen from '../../components/query/QueryScreen';
import StudyFields from '../../components/studies/StudyFields';
import {
  useCreateStudy,
  useStudy,
  useUpdateStudy,
} from '../../hooks/studies/useStudies';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useLocale } from '../../hooks/useLocale';
import { setFormErrors } from '../../utils/errorMessages';
import { toStudyBody, toStudyValues } from '../../utils/studyForm';
import { getListedTimeZone } from '../../utils/timeZoneSearch';

/** onSave receives the values and the names of the edited fields, and rejects on failure. */
const StudyForm = ({ initialStudy, isNew, onSave, navigateAway }) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: toStudyValues(initialStudy),
  });
  const { isDirty, dirtyFields } = formState;
  const closeEditor = useCloseEditor(isDirty);

  const saveStudy = handleSubmit(async values => {
    try {
      await onSave(values, Object.keys(dirtyFields));
      closeEditor(
        t(`coordinator.study.${isNew ? 'created' : 'saved'}`),
        navigateAway,
      );
    } catch (error) {
      setFormErrors(setError, error, Object.keys(values));
    }
  });

  return (
    <Screen
      title={t(`coordinator.study.${isNew ? 'new' : 'edit'}`)}
      footer={
        <SaveFooter
          control={control}
          label={t(isNew ? 'coordinator.study.create' : 'common.save')}
          onPress={saveStudy}
        />
      }
    >
      <StudyFields control={control} setFocus={setFocus} isNew={isNew} />
    </Screen>
  );
};

const NewStudy = () => {
  const navigation = useNavigation();
  const [id] = useState(() => createUuid());
  const timezone = getListedTimeZone(useLocale().timeZone);
  const creation = useCreateStudy();
  const update = useUpdateStudy();

  const saveStudy = async values => {
    const body = { id, ...toStudyBody(values) };
    const isRetry = !creation.isIdle;
    const study = await creation.mutateAsync(body);
    // A retry can return the row of an earlier attempt, without the edits made since.
    return isRetry ? update.mutateAsync(body) : study;
  };

  return (
    <StudyForm
      isNew
      initialStudy={{ timezone }}
      onSave={saveStudy}
      navigateAway={() => navigation.replace('StudyTabs', { studyId: id })}
    />
  );
};

const ExistingStudy = ({ studyId }) => {
  const { t } = useTranslation();
  const update = useUpdateStudy();

  // Only edited fields are sent, so that a colleague's edit of another one survives.
  const saveStudy = (values, editedNames) =>
    update.mutateAsync({ id: studyId, ...toStudyBody(values, editedNames) });

  return (
    <QueryScreen query={useStudy(studyId)} title={t('coordinator.study.edit')}>
      {study => <StudyForm initialStudy={study} onSave={saveStudy} />}
    </QueryScreen>
  );
};

const StudyEditorScreen = ({ route }) =>
  route.params?.studyId ? (
    <ExistingStudy studyId={route.params.studyId} />
  ) : (
    <NewStudy />
  );

export default StudyEditorScreen;
