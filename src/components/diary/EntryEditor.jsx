import { useTranslation } from 'react-i18next';

import { useEntryEditor } from '../../hooks/diary/useEntryEditor';
import { HeaderButton, Notice, Screen } from '../common';
import SubmitButton from '../forms/SubmitButton';
import DiaryGate from './DiaryGate';
import EntryFields from './EntryFields';
import SuggestionChips from './SuggestionChips';

/** `entry` is null for a new entry. The form is outside the gate, so locking keeps it. */
const EntryEditor = ({ title, entry, draft, suggestions, defaultType }) => {
  const { t } = useTranslation();
  const { form, values, errorMessage, submitEntry, confirmDelete } =
    useEntryEditor({
      entry,
      draft,
      defaultType,
    });

  const applySuggestion = suggestion => {
    form.setValue('type', suggestion.type);
    form.setValue('title', suggestion.title, { shouldValidate: true });
    form.setValue('dose', suggestion.dose ?? '');
  };

  const deleteButton = entry && (
    <HeaderButton
      icon="trash-outline"
      label={t('diary.editor.delete')}
      onPress={confirmDelete}
    />
  );
  const footer = (
    <SubmitButton
      label={t('common.save')}
      errorMessage={errorMessage}
      onPress={submitEntry}
    />
  );

  return (
    <DiaryGate title={title}>
      <Screen title={title} actions={deleteButton} footer={footer}>
        {draft && (
          <Notice
            tone="accent"
            icon="create-outline"
            message={t('diary.editor.draftRestored')}
          />
        )}
        {suggestions.length > 0 && (
          <SuggestionChips
            suggestions={suggestions}
            onSelect={applySuggestion}
          />
        )}
        <EntryFields form={form} values={values} />
      </Screen>
    </DiaryGate>
  );
};

export default EntryEditor;
