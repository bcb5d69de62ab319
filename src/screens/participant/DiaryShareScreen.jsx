import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  Screen,
  SectionHeader,
  Stack,
} from '../../components/common';
import DiaryGate from '../../components/diary/DiaryGate';
import DiaryPlaceholder from '../../components/diary/DiaryPlaceholder';
import ShareRangePicker from '../../components/diary/ShareRangePicker';
import ShareSelectionList from '../../components/diary/ShareSelectionList';
import ShareSummaryList from '../../components/diary/ShareSummaryList';
import { useEntriesInRange } from '../../hooks/diary/useDiaryQueries';
import { useExportPdf } from '../../hooks/diary/useExportPdf';
import { useShareRange } from '../../hooks/diary/useShareRange';
import { useShareSelection } from '../../hooks/diary/useShareSelection';
import { spacing } from '../../theme';

const NoEntries = ({ query }) => {
  const { t } = useTranslation();
  if (!query.data) {
    return <DiaryPlaceholder query={query} />;
  }
  const key = query.data.length > 0 ? 'allExcludedMessage' : 'emptyMessage';
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('diary.share.emptyTitle')}
      message={t(`diary.share.${key}`)}
    />
  );
};

const SummaryStep = ({ shareRange, query, entries, onChoose }) => {
  const { t } = useTranslation();
  const exportPdf = useExportPdf();
  const { range } = shareRange;

  const exportButton = (
    <Button
      icon="share-outline"
      label={t('diary.share.export')}
      disabled={entries.length === 0}
      onPress={() => exportPdf({ entries, range })}
    />
  );
  const header = (
    <Stack style={styles.header}>
      <ShareRangePicker {...shareRange} />
      {query.data?.length > 0 && (
        <SectionHeader
          title={t('diary.share.entryCount', { count: entries.length })}
          actionLabel={t('diary.share.choose')}
          actionIcon="options-outline"
          onAction={onChoose}
        />
      )}
    </Stack>
  );

  return (
    <Screen title={t('diary.share.title')} scroll={false} footer={exportButton}>
      <ShareSummaryList
        entries={entries}
        range={range}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoEntries query={query} />}
      />
    </Screen>
  );
};

const SelectionStep = ({ selection, onDone }) => {
  const { t } = useTranslation();
  const count = selection.includedEntries.length;
  const label = t('diary.share.showSelection', { count });
  // Back returns to the summary, so that it does not discard the selection.
  usePreventRemove(true, onDone);

  return (
    <Screen
      title={t('diary.share.choose')}
      scroll={false}
      footer={<Button label={label} onPress={onDone} />}
    >
      <ShareSelectionList selection={selection} />
    </Screen>
  );
};

/** Route params: an optional `preset` of getPresetRanges. */
const DiaryShareScreen = ({ route }) => {
  const { t } = useTranslation();
  // Outside the gate: what was left out stays left out after an unlock.
  const shareRange = useShareRange(route.params?.preset);
  const query = useEntriesInRange(shareRange.range);
  const selection = useShareSelection(query.data);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <DiaryGate title={t('diary.share.title')}>
      {isChoosing ? (
        <SelectionStep
          selection={selection}
          onDone={() => setIsChoosing(false)}
        />
      ) : (
        <SummaryStep
          shareRange={shareRange}
          query={query}
          entries={selection.includedEntries}
          onChoose={() => setIsChoosing(true)}
        />
      )}
    </DiaryGate>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});

export default DiaryShareScreen;
