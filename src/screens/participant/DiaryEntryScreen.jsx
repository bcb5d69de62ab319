import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';
import DiaryGate from '../../components/diary/DiaryGate';
import DiaryPlaceholder from '../../components/diary/DiaryPlaceholder';
import EntryEditor from '../../components/diary/EntryEditor';
import EntrySummary from '../../components/diary/EntrySummary';
import { useIsDiaryReadOnly } from '../../hooks/diary/useDiary';
import { useEditorData } from '../../hooks/diary/useDiaryQueries';

const ReadOnlyEntry = ({ query }) => {
  const { t } = useTranslation();
  if (!query.data) {
    return <DiaryPlaceholder query={query} />;
  }
  return query.data.entry ? (
    <EntrySummary entry={query.data.entry} />
  ) : (
    <EmptyState icon="book-outline" title={t('diary.editor.notFound')} />
  );
};

/** Route params: `entryId`, or none for a new entry of `defaultType`. */
const DiaryEntryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { entryId = null, defaultType } = route.params;
  const isReadOnly = useIsDiaryReadOnly();
  const query = useEditorData(entryId);
  const editorTitle = t(entryId ? 'diary.editor.editTitle' : 'diary.newEntry');
  const title = isReadOnly ? t('diary.editor.viewTitle') : editorTitle;

  if (query.data && !isReadOnly && (query.data.entry || !entryId)) {
    return (
      <EntryEditor
        {...query.data}
        title={title}
        defaultType={defaultType ?? 'symptom'}
      />
    );
  }
  return (
    <DiaryGate title={title}>
      <Screen title={title}>
        <ReadOnlyEntry query={query} />
      </Screen>
    </DiaryGate>
  );
};

export default DiaryEntryScreen;
